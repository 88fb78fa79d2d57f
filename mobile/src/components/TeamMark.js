import { HexagonIcon } from './HexagonIcon';
import { SPORT_ICONS } from './sportIcons';

/** A team's sport on its color. The marketplace is independent, so it shows no team logos. */
export function TeamMark({ team }) {
  return <HexagonIcon icon={SPORT_ICONS[team.sport]} tone="onTeam" color={team.color} size={40} />;
}
