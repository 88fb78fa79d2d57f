import { Skeleton } from './Skeleton';
import { Stack } from './Stack';
import { useTheme } from '../theme';

export function SkeletonCards({ heights }) {
  const { radius } = useTheme();
  return (
    <Stack>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radius.card} />
      ))}
    </Stack>
  );
}
