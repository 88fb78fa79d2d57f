import { Chip } from '../../../components/Chip';
import { useWatch } from '../useWatch';

export function WatchButton({ listingId, gameId, sectionId, ...props }) {
  const { watching, busy, toggle } = useWatch({ listingId, gameId, sectionId });
  const subject = listingId ? 'listing' : sectionId ? 'section' : 'game';
  return (
    <Chip
      role="switch"
      aria-label={`Watch this ${subject}`}
      label={watching ? 'Watching' : 'Watch'}
      icon={watching ? 'bell-ring' : 'bell-outline'}
      selected={watching}
      disabled={busy}
      onPress={toggle}
      {...props}
    />
  );
}
