/** Sends `removeTarget` for each open listener, as the channel's next WebChannel request. */
function removeTargets({ url, nextOffset, targetIds }) {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
  // A channel that lost requests in a network test does not answer, which only leaves its listeners in place.
  return fetch(url, { method: 'POST', body, signal: AbortSignal.timeout(2000) }).catch(() => undefined);
}

/**
 * The Firestore emulator keeps a closed page's listeners and reruns their queries at every commit, which slows each
 * later test. This records a browser context's listeners, and returns a function that removes them once its pages close.
 */
export function trackListenChannels(context) {
  const channels = new Map();
  let handshakeTargetIds = new Set();

  context.on('request', (request) => {
    const url = new URL(request.url());
    if (!url.pathname.endsWith('/Listen/channel') || !request.postData()) return;
    const body = new URLSearchParams(request.postData());
    // A channel's first request has no session id yet.
    const sessionId = url.searchParams.get('SID');
    if (!sessionId) handshakeTargetIds = new Set();
    const targetIds = channels.get(sessionId)?.targetIds ?? handshakeTargetIds;

    for (const [key, value] of body) {
      if (!key.endsWith('___data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (addTarget) targetIds.add(addTarget.targetId);
      else targetIds.delete(removeTarget);
    }
    const nextOffset = Number(body.get('ofs')) + Number(body.get('count'));
    if (sessionId) channels.set(sessionId, { url, targetIds, nextOffset });
  });

  return () => Promise.all([...channels.values()].map(removeTargets));
}
