import { useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function PhotoField({ label, hint, value, onChange, error }) {
  const styles = useStyles();
  const { photoPicker } = useServices();
  const [pickerError, setPickerError] = useState(null);

  async function choose() {
    setPickerError(null);
    try {
      const photo = await photoPicker.pick();
      if (photo) onChange(photo);
    } catch ({ message }) {
      setPickerError(message);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={pickerError ?? error}>
      {value ? (
        <>
          <Image
            accessible
            aria-label="The photo you chose"
            source={{ uri: value.uri }}
            resizeMode="contain"
            style={styles.photo}
          />
          <Row>
            <Button title="Change photo" variant="secondary" compact onPress={choose} style={styles.action} />
            <Button
              title="Remove"
              variant="secondary"
              compact
              onPress={() => onChange(null)}
              style={styles.action}
            />
          </Row>
        </>
      ) : (
        <Touchable onPress={choose} style={styles.dropArea}>
          <IconBadge icon="image-plus" tone="accent" size={48} />
          <Text variant="strong">Choose a photo</Text>
        </Touchable>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  dropArea: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.inset,
  },
  photo: { height: 180, borderRadius: radius.card, backgroundColor: colors.inset },
  action: { flex: 1 },
}));
