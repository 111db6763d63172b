import {AppText} from '../AppText';
import {Column} from '../layout/Flex';

/** Puts a label above a control, and its `error` (from react-hook-form) or `hint` below. */
export function FieldFrame({label, hint, error, children}) {
  const message = error?.message ?? hint;
  return (
    <Column gap={6}>
      {Boolean(label) && (
        <AppText variant="detailStrong" tone="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(message) && (
        <AppText variant="detail" tone={error ? 'error' : 'secondaryText'} aria-live="polite">
          {message}
        </AppText>
      )}
    </Column>
  );
}
