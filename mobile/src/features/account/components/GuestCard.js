import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Intro } from '../../auth/components/Intro';
import { useGate } from '../../auth/useGate';

export function GuestCard() {
  const gate = useGate();
  return (
    <Card>
      <Stack>
        <Intro title="Get in the game">Buy and sell with other Utah fans, and hear when prices drop.</Intro>
        <Button title="Sign in or join" onPress={() => gate('signIn')} />
      </Stack>
    </Card>
  );
}
