import { useNavigation, useRoute } from '@react-navigation/native';
import { IconButton } from './IconButton';

export function FeedbackButton({ tone }) {
  const navigation = useNavigation();
  const { name } = useRoute();
  if (name === 'Feedback') return null;
  return (
    <IconButton
      icon="message-outline"
      label="Give feedback"
      tone={tone}
      onPress={() => navigation.navigate('Feedback', { screen: name.toLowerCase() })}
    />
  );
}
