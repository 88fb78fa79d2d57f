import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useWatch } from '../../watches/useWatch';

export function NoListings({ gameId, section, quantity, onClearFilters }) {
  const navigation = useNavigation();
  const { watching, busy, toggle } = useWatch({ gameId, sectionId: section?.id });
  const where = section ? ` in section ${section.label}` : '';
  const subject = section ? 'section' : 'game';

  if (quantity) {
    return (
      <EmptyState
        icon="seat-outline"
        title={quantity === 1 ? `No single seats${where}` : `No ${quantity} seats together${where}`}
        message="Try another number, or look at everything that’s listed."
        action={{ title: 'Show all seats', onPress: onClearFilters }}
        style={styles.state}
      />
    );
  }

  return (
    <EmptyState
      icon={watching ? 'bell-ring-outline' : 'seat-outline'}
      title={`No seats listed${where} yet${watching || section ? '' : ' — watch this game'}`}
      message={`${watching ? `You’re watching this ${subject}. ` : ''}We’ll alert you when the first seats go up.`}
      action={
        watching ? undefined : { title: `Watch this ${subject}`, icon: 'bell-outline', busy, onPress: toggle }
      }
      style={styles.state}
    >
      {section && <Button variant="link" title="Show all seats" onPress={onClearFilters} />}
      {!section && (
        <Button
          variant="link"
          title="Have tickets? Sell them"
          onPress={() => navigation.navigate('SellSeats', { gameId })}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 0, gap: 12 },
});
