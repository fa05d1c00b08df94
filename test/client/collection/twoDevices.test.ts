import fc from 'fast-check';

import { creatures, DAY, MINUTE, pass, Phone, settle, startServer, stored, type Connection } from './phone';

/** Clocks are corrected to about half a second, so edits closer than this have no true order. */
const LEAST_GAP = 1200;

const clockErrors = fc.constantFrom(0, 300, -4000, 20_000, -MINUTE, 3 * DAY, -400 * DAY);
const steps = fc.record({
  device: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('edit', 'connect') },
    { weight: 2, arbitrary: fc.constantFrom('add', 'delete', 'restart', 'resetClock') },
  ),
  row: fc.nat(5),
  connection: fc.constantFrom<Connection>(
    'online',
    'online',
    'offline',
    'offline',
    'losesRequests',
    'losesAnswers',
    'deliversLate',
  ),
  clockError: clockErrors,
  pause: fc.constantFrom(0, 10, 30, 50, 2500, 20_000, 2 * MINUTE),
});

const byId = (one: { id: string }, other: { id: string }) => one.id.localeCompare(other.id);

it('two devices end equal to the server, which holds the last edit made to each entry', async () => {
  const story = fc.array(steps, { minLength: 5, maxLength: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.tuple(clockErrors, clockErrors), story, async (errors, story) => {
      const server = startServer();
      server.entries.put('ash', [stored('a'), stored('b'), stored('c')]);
      const lastNotes = new Map(server.entries.itemsOf('ash').map(({ id, note }) => [id, note]));
      const phones = errors.map((clockError) => new Phone(server, { clockError }));
      for (const phone of phones) await phone.start();

      for (const [turn, { device, action, row, connection, clockError, pause }] of story.entries()) {
        const phone = phones[device]!;
        const note = `turn ${turn}`;
        if (action === 'connect') phone.connect(connection);
        else if (action === 'restart') await phone.start();
        else if (action === 'resetClock') {
          // Nothing can tell whether a reset came before or after an edit that is already waiting.
          if (phone.state.sending === 0) phone.clockError = clockError;
        } else {
          await pass(LEAST_GAP);
          const id = phone.state.items.at(-1 - (row % phone.state.items.length))?.id;
          if (action === 'add' || !id) {
            const count = row === 0 ? 35 : 1;
            await phone.actions.add(creatures(count, { note }));
            for (const added of phone.state.items.slice(0, count)) lastNotes.set(added.id, note);
          } else if (action === 'edit') {
            await phone.actions.update([id], { note });
            lastNotes.set(id, note);
          } else {
            await phone.actions.remove([id]);
            lastNotes.delete(id);
          }
        }
        await pass(pause);
      }

      for (const phone of phones) phone.connect('online');
      await settle();
      const onServer = server.entries.itemsOf('ash').sort(byId);
      expect(new Map(onServer.map(({ id, note }) => [id, note]))).toEqual(lastNotes);
      for (const phone of phones) {
        expect([...phone.state.items].sort(byId)).toEqual(onServer);
        phone.connect('offline');
        await phone.start();
        expect([...phone.state.items].sort(byId)).toEqual(onServer);
        expect(phone.state).toMatchObject({ sending: 0, held: [], storeProblem: null });
      }
    }),
    { numRuns: Number(process.env.RUNS ?? 150) },
  );
});
