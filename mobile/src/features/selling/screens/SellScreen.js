import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { Notice } from '../../../components/Notice';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { TeamMark } from '../../../components/TeamMark';
import { Text } from '../../../components/Text';
import { useRoomForWords } from '../../../theme';
import { useGetTeamsQuery } from '../../catalog/catalogApi';
import { GameChoices } from '../components/GameChoices';
import { Steps } from '../components/Steps';

function TeamCard({ team, onPress, children }) {
  const roomForWords = useRoomForWords();
  return (
    <Card onPress={onPress}>
      <Row gap="md" justify="flex-end" wrap>
        <TeamMark team={team} />
        <View style={roomForWords}>
          <Text variant="strong" weight="bold">
            {team.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {team.venueName}
          </Text>
        </View>
        {children}
      </Row>
    </Card>
  );
}

export function SellScreen() {
  const teams = useGetTeamsQuery();
  const [team, setTeam] = useState(null);
  const changeTeam = () => setTeam(null);

  return (
    <Screen key={team?.id} variant="tab" title="Sell tickets">
      <Steps current="Game" />
      {team ? (
        <>
          <TeamCard team={team} onPress={changeTeam}>
            <Text variant="strong" tone="accent">
              Change
            </Text>
          </TeamCard>
          <SectionLabel>Which game?</SectionLabel>
          <GameChoices team={team} onChangeTeam={changeTeam} />
        </>
      ) : (
        <>
          <Notice tone="good" icon="check-decagram" title="You keep 100% of your price">
            No seller fees, ever. We pay your bank once the buyer has the tickets.
          </Notice>
          <SectionLabel>Which team?</SectionLabel>
          <QueryState query={teams} inline>
            {({ items }) =>
              items.map((each) => (
                <TeamCard key={each.id} team={each} onPress={() => setTeam(each)}>
                  <Chevron />
                </TeamCard>
              ))
            }
          </QueryState>
        </>
      )}
    </Screen>
  );
}
