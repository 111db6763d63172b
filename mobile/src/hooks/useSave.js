import {onlineManager, useMutation} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {queryClient} from '../api/queryClient';
import {describeError} from '../i18n/describeError';
import {dismissToast, displayToast} from '../stores/toastStore';

/**
 * Runs a write, then refreshes what is on screen. `submit(input)` calls `request(input, options)`,
 * where `options` carries the idempotency key. A failure shows beside the field of `form` that the
 * server names, or else in a toast, with Retry when the outcome is unknown. While offline, nothing
 * is sent and a toast gives the reason.
 */
export function useSave({request, form, successMessage, onSuccess}) {
  const {t} = useTranslation();
  const unconfirmedAttempt = useRef(null);
  const errorToast = useRef(null);
  const hasSaved = useRef(false);

  useEffect(() => () => dismissToast(errorToast.current), []);

  // The same input keeps its key until the server has answered, so a repeat creates no second record.
  function sendRequest(input) {
    const inputJson = JSON.stringify(input);
    if (!unconfirmedAttempt.current || unconfirmedAttempt.current.inputJson !== inputJson) {
      unconfirmedAttempt.current = {inputJson, key: nanoid()};
    }
    dismissToast(errorToast.current);
    return request(input, {headers: {'Idempotency-Key': unconfirmedAttempt.current.key}});
  }

  async function handleSuccess(response, input) {
    unconfirmedAttempt.current = null;
    hasSaved.current = true;
    if (successMessage) {
      displayToast({message: successMessage});
    }
    await Promise.all([onSuccess?.(response, input), queryClient.invalidateQueries()]);
  }

  function handleError(error, input) {
    const message = describeError(error);
    const fieldName = Object.keys(error.fields ?? {}).find(
      name => form?.getValues(name) !== undefined,
    );
    if (fieldName) {
      form.setError(fieldName, {message}, {shouldFocus: true});
      return;
    }
    const action = error.isRetryable && {label: t('retry'), onPress: () => submitInput(input)};
    errorToast.current = displayToast({message, tone: 'error', action});
    if (error.status === 409) {
      queryClient.invalidateQueries();
    }
  }

  function submitInput(input) {
    if (onlineManager.isOnline()) {
      mutation.mutate(input);
    } else {
      const action = {label: t('retry'), onPress: () => submitInput(input)};
      errorToast.current = displayToast({message: t('offlineSave'), tone: 'warning', action});
    }
  }

  const mutation = useMutation({
    mutationFn: sendRequest,
    onSuccess: handleSuccess,
    onError: handleError,
  });
  return {
    submit: submitInput,
    isPending: mutation.isPending,
    hasSaved: () => hasSaved.current,
  };
}
