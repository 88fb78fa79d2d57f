import { QueryState } from './QueryState';
import { Screen } from './Screen';

/** Stands in for a screen whose header and form can't be drawn until `query` has its data. */
export function LoadingScreen({ title, query, skeleton }) {
  return (
    <Screen title={title} needsConnection>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
