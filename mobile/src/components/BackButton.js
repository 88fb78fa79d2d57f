import { useNavigation } from '@react-navigation/native';
import { IconButton } from './IconButton';

export function BackButton({ closes, tone, onPress }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={closes ? 'close' : 'arrow-left'}
      label={closes ? 'Close' : 'Back'}
      tone={tone}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
