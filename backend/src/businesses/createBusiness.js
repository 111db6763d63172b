import {findBusiness, insertBusiness, insertOwnerMembership} from './businessesSql.js';

export async function createBusiness(transaction, context, input) {
  const {id} = await insertBusiness(transaction, context, input);
  await insertOwnerMembership(transaction, context, id);
  return findBusiness(transaction, id);
}
