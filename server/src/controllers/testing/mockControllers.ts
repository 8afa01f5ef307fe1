import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

/** Serves `answer` on a free loopback port, and notes every path asked for. */
export async function serveOnLoopback(answer) {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    const json = (body, status = 200) =>
      response.writeHead(status).end(JSON.stringify(body));
    answer({ request, response, json });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  return {
    port,
    address: `http://127.0.0.1:${port}`,
    requests,
    async close() {
      server.closeAllConnections();
      await new Promise((done) => server.close(done));
    },
  };
}

/** Change `state` to change what it sends. Samples are `[time, value]`. */
export async function mockReefPi(timeZone = 'America/Los_Angeles') {
  const state = {
    password: 'coral',
    cookie: 'auth=first',
    signIns: 0,
    thermometer: {
      id: '1',
      name: 'Display',
      fahrenheit: false,
      current: [],
      historical: [],
    },
    probe: { id: '2', name: 'pH', chart: { unit: 'pH' }, current: [] },
  };
  const wall = (time, format) => formatInTimeZone(time, timeZone, format);
  const rows = (samples) =>
    samples?.map(([time, value]) => ({
      value,
      up: 0,
      down: 0,
      time: wall(time, 'MMM-dd-HH:mm, yyyy'),
    })) ?? null;
  const history = ({ current, historical }) => ({
    current: rows(current),
    historical: rows(historical),
  });
  const listing = ({ current, historical, ...sensor }) => [sensor];

  const server = await serveOnLoopback(async ({ request, response, json }) => {
    if (request.method === 'POST' && request.url === '/auth/signin') {
      state.signIns += 1;
      const { user, password } = JSON.parse(await text(request));
      if (user !== 'reef-pi' || password !== state.password) {
        return json(null, 401);
      }
      response.setHeader('set-cookie', `${state.cookie}; Path=/; HttpOnly`);
      return json(null);
    }
    if (request.headers.cookie !== state.cookie) {
      return response.writeHead(401).end('Unauthorized.');
    }
    const body = {
      '/api/info': { current_time: wall(Date.now(), 'EEE MMM d HH:mm:ss, y') },
      '/api/tcs': listing(state.thermometer),
      '/api/tcs/1/usage': history(state.thermometer),
      '/api/phprobes': listing(state.probe),
      '/api/phprobes/2/readings': history(state.probe),
    }[request.url];
    return body ? json(body) : json({ error: 'not found' }, 404);
  });
  return {
    ...server,
    state,
    access: {
      provider: 'reef-pi',
      address: server.address,
      user: 'reef-pi',
      password: state.password,
    },
  };
}

/** Each entity has `name`, `unit` and `states`, as `[time, state]`, oldest first. */
export async function mockHomeAssistant(entities = {}) {
  const state = { token: 'long-lived.token', entities };
  const brief = ([time, value]) => ({
    state: String(value),
    last_changed: new Date(time).toISOString().replace('Z', '000+00:00'),
  });
  const full = (id, row = state.entities[id].states.at(-1)) => ({
    entity_id: id,
    ...brief(row),
    attributes: {
      friendly_name: state.entities[id].name,
      unit_of_measurement: state.entities[id].unit,
    },
  });

  function history(id, start, end) {
    const { states, recorded = true } = state.entities[id];
    const before = states.findLast(([time]) => time <= start);
    const [first, ...rest] = [
      ...(before ? [[start, before[1]]] : []),
      ...states.filter(([time]) => time > start && time < end),
    ];
    return recorded && first ? [[full(id, first), ...rest.map(brief)]] : [];
  }

  const server = await serveOnLoopback(({ request, response, json }) => {
    if (request.headers.authorization !== `Bearer ${state.token}`) {
      return response.writeHead(401).end('401: Unauthorized');
    }
    const { pathname, searchParams } = new URL(request.url, server.address);
    const last = pathname.split('/').at(-1);
    if (pathname === '/api/states') {
      return json(Object.keys(state.entities).map((id) => full(id)));
    }
    if (pathname.startsWith('/api/states/') && state.entities[last]) {
      return json(full(last));
    }
    if (pathname.startsWith('/api/history/period/')) {
      const id = searchParams.get('filter_entity_id');
      const end = Date.parse(searchParams.get('end_time'));
      return json(history(id, Date.parse(last), end));
    }
    return json({ message: 'Entity not found.' }, 404);
  });
  return {
    ...server,
    state,
    access: {
      provider: 'home-assistant',
      address: server.address,
      token: state.token,
    },
  };
}
