import {AppText} from '../AppText';
import {Column} from '../layout/Flex';

/** Puts a label above a control. Below go its `error` (from react-hook-form) or `hint`, then `chips`. */
export function FieldFrame({label, hint, error, chips, children}) {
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
      {chips}
    </Column>
  );
}
