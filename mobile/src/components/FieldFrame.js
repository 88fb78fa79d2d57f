import { Stack } from './Stack';
import { Text } from './Text';

/** A form control with its label above, and its error or else its hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <Stack gap="sm" style={style}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="assertive" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
