import { getUser } from '@/api/endpoints';

function createConnection(response: Response) {
  const transport = {
    baseUrl: 'https://api.curbsight.test',
    fetch: async () => response,
    openSocket: jest.fn(),
  };
  return { transport, token: 'token', onUnauthenticated: jest.fn() };
}

it.each(['<html>Bad Gateway</html>', ''])(
  'reports a 502 with body "%s" as a server error',
  async (body) => {
    const connection = createConnection(new Response(body, { status: 502 }));

    await expect(getUser(connection)).rejects.toMatchObject({ code: 'internal_error' });
  },
);

it('reports a captive portal’s page as a network error', async () => {
  const connection = createConnection(new Response('<html>Accept the terms</html>'));

  await expect(getUser(connection)).rejects.toMatchObject({ code: 'network_error' });
});

it('keeps the session after a 401 that is not from the API', async () => {
  const connection = createConnection(new Response('Proxy login required', { status: 401 }));

  await expect(getUser(connection)).rejects.toThrow();

  expect(connection.onUnauthenticated).not.toHaveBeenCalled();
});
