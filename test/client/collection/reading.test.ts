import type { MemoryLists } from '../../support/memoryLists';
import { creature, creatures, DAY, MINUTE, pass, Phone, settle, startServer, stored } from './phone';

let server: MemoryLists;
beforeEach(() => {
  server = startServer();
});

async function fillServer(count: number) {
  server.entries.put(
    'ash',
    Array.from({ length: count }, (_, row) => stored(`entry-${row}`)),
  );
  await pass(MINUTE);
}

describe('a device that has never heard from the server', () => {
  it('is loading, and only then empty', async () => {
    const phone = await new Phone(server).start();
    expect(phone.state.status).toBe('loading');
    await settle();
    phone.connect('offline');
    await phone.start();
    expect(phone.state).toMatchObject({ status: 'ready', complete: true, items: [] });
  });

  it.each(['offline', 'losesRequests'] as const)(
    'fails when %s, yet shows its own edits',
    async (connection) => {
      const phone = await new Phone(server, { connection }).startAndSync();
      expect(phone.state.status).toBe('failed');
      await phone.actions.add([creature({ note: 'new' })]);
      expect(phone.state).toMatchObject({ status: 'ready', complete: false, items: [{ note: 'new' }] });
    },
  );

  it('tries again at once when asked', async () => {
    const phone = await new Phone(server, { connection: 'losesRequests' }).start();
    await pass(15_100);
    phone.connect('online');
    phone.controls.retry();
    expect(phone.state.status).toBe('loading');
    await pass(100);
    expect(phone.state.status).toBe('ready');
  });

  it('shows rows as they arrive', async () => {
    await fillServer(1200);
    const phone = await new Phone(server).start();
    const counts = new Set<number>();
    phone.lists.entries.state.subscribe(({ items }) => counts.add(items.length));
    await settle();
    expect([...counts]).toEqual([25, 525, 1025, 1200]);
  });

  it('gets the whole list over a connection too weak for a whole page', async () => {
    await fillServer(400);
    const read = server.entries.readChanges.bind(server.entries);
    jest
      .spyOn(server.entries, 'readChanges')
      .mockImplementation((...ask) => (ask[2] > 60 ? Promise.reject(new Error('too slow')) : read(...ask)));
    const phone = await new Phone(server).startAndSync();
    expect(phone.state.items).toHaveLength(400);
  });

  it('goes on from where it was when a download is cut short', async () => {
    await fillServer(3000);
    const phone = await new Phone(server).start();
    await pass(130);
    phone.connect('losesRequests');
    await settle();
    expect(phone.state).toMatchObject({ status: 'ready', complete: false, stalled: true });
    phone.connect('online');
    await phone.startAndSync();
    expect(phone.state.items).toHaveLength(3000);
    expect(server.entries.documentsRead).toBe(3000);
  });
});

it('reads only what changed at a start, however long ago the last change was', async () => {
  await fillServer(1200);
  const phone = await new Phone(server).startAndSync();
  server.entries.documentsRead = 0;
  for (let visit = 0; visit < 3; visit++) {
    await pass(20 * DAY);
    await phone.startAndSync();
  }
  phone.kill();
  server.entries.setLock('entry-7', 'trade');
  server.entries.tradeAway('entry-8');
  await phone.startAndSync();
  expect(server.entries.documentsRead).toBe(2);
  expect(phone.state.items).toHaveLength(1199);
  expect(phone.lists.entries.get('entry-7')?.lockedInNegotiationId).toBe('trade');
});

it("reads another device's import once", async () => {
  const phone = await new Phone(server).startAndSync();
  await fillServer(1200);
  expect(phone.state.items).toHaveLength(1200);
  expect(server.entries.documentsRead).toBe(1200);
});

it('finds a write that was dated before one it has seen but committed after it', async () => {
  const phone = await new Phone(server).startAndSync();
  server.entries.put('ash', [stored('quick')]);
  await pass(2500);
  phone.kill();
  const quick = server.entries.documents.get('quick')!;
  server.entries.documents.set('slow', {
    ...quick,
    id: 'slow',
    item: stored('slow'),
    arrivedAt: quick.arrivedAt - 1,
  });
  await phone.startAndSync();
  expect(phone.state.items).toHaveLength(2);
});

it('backs off while the server is away, and carries on by itself when it returns', async () => {
  const phone = await new Phone(server).startAndSync();
  const calls: number[] = [];
  const fail = () => {
    calls.push(Date.now());
    return Promise.reject(new Error('unavailable'));
  };
  const write = jest.spyOn(server.entries, 'write').mockImplementation(fail);
  await phone.actions.add([creature()]);
  await pass(5 * MINUTE);
  const gaps = calls.slice(1).map((time, call) => time - calls[call]!);
  expect(gaps[0]).toBeLessThan(2000);
  expect(gaps.at(-1)).toBeGreaterThan(20_000);
  expect(Math.max(...gaps)).toBeLessThan(31_000);

  write.mockRestore();
  await pass(31_000);
  expect(phone.state).toMatchObject({ sending: 0, stalled: false });
});

it('finishes an import that a stall and then a kill cut short, with nothing doubled', async () => {
  const phone = await new Phone(server).startAndSync();
  await phone.actions.add(creatures(2500));
  await pass(300);
  phone.connect('losesAnswers');
  await pass(1000);
  phone.kill();
  expect(server.entries.accepted.length).toBeGreaterThan(0);
  expect(server.entries.accepted.length).toBeLessThan(2500);

  phone.connect('online');
  await phone.startAndSync();
  expect(server.entries.accepted).toHaveLength(2500);
  expect(phone.state.items).toHaveLength(2500);
  expect(phone.state).toMatchObject({ sending: 0, losses: [] });
});

it('syncs an import in full batches, without a storm of renders or saves', async () => {
  const phone = await new Phone(server).startAndSync();
  const batches = jest.spyOn(server.entries, 'write');
  await phone.actions.add(creatures(2500));
  const { items } = phone.state;
  const saves = jest.spyOn(phone.storage, 'write');
  const renders = jest.fn();
  phone.lists.entries.state.subscribe(renders);
  await settle();
  expect(batches).toHaveBeenCalledTimes(250);
  expect(phone.state.items).toBe(items);
  expect(renders.mock.calls.length).toBeLessThan(10);
  expect(saves.mock.calls.length).toBeLessThan(10);
});

it.each([
  ['a good connection', 100, 10],
  ['a weak one', 5000, 1],
])('on %s, where a batch takes %i ms, %i go at once', async (_, delay, most) => {
  const phone = await new Phone(server).startAndSync();
  const write = server.entries.write.bind(server.entries);
  let [open, peak] = [0, 0];
  jest.spyOn(server.entries, 'write').mockImplementation(async (...batch) => {
    peak = Math.max(peak, ++open);
    await new Promise((resolve) => setTimeout(resolve, delay));
    open--;
    return write(...batch);
  });
  await phone.actions.add(creatures(400));
  await pass(4 * MINUTE);
  expect(peak).toBe(most);
  expect(phone.state.sending).toBe(0);
});
