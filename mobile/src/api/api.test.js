import { renderHook } from '@testing-library/react-native';
import { isRefusal, toApiError } from './errors';
import { usePagedList } from './pagedList';

const answered = (status, data) => toApiError({ response: { status, data } });

test('a refusal keeps all that the server said', () => {
  const body = { code: 'total_changed', message: 'The total changed.', quote: { totalCents: 11800 } };
  expect(answered(412, body)).toEqual({ status: 412, ...body });
  expect(isRefusal(answered(412, body))).toBe(true);
});

test.each([
  ['timeout', toApiError({ code: 'ETIMEDOUT' })],
  ['unreachable', toApiError({ code: 'ERR_NETWORK' })],
  ['unexplained', answered(502, '<html>Bad Gateway</html>')],
])('an %s request is no refusal, and has a message fit to show', (code, error) => {
  expect(error).toMatchObject({ code, message: expect.stringMatching(/try again\.$/i) });
  expect(isRefusal(error)).toBe(false);
});

test('a row that moved to a later page shows once, as it is now', () => {
  const pages = [
    {
      items: [
        { id: 'a', cents: 10 },
        { id: 'b', cents: 20 },
      ],
      total: 3,
    },
    {
      items: [
        { id: 'c', cents: 30 },
        { id: 'a', cents: 40 },
      ],
      total: 3,
    },
  ];
  const { result } = renderHook(() => usePagedList({ data: { pages } }));
  expect(result.current.data.items.map(({ id, cents }) => id + cents)).toEqual(['b20', 'c30', 'a40']);
  expect(result.current.data.total).toBe(3);
});
