import {createApiClient} from '../../../dev/createApiClient';

const {TEST_API_URL, TEST_SIGN_IN_URL} = process.env;

/** The real API, for the fixtures. Its clock stands at TEST_START_INSTANT. */
export const server = {
  url: TEST_API_URL,
  async signIn(email) {
    const {token, user} = await createApiClient(TEST_SIGN_IN_URL).get(
      `/${encodeURIComponent(email)}`,
    );
    return {...createApiClient(TEST_API_URL, token), user};
  },
};
