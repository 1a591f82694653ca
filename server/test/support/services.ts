/** The sandbox's control routes for a service that is not a marketplace: a GET, or a PUT when there is a body. */
export const serviceControl = (world, service) => async (path, body?) => {
  const response = await fetch(`${world.sandboxUrl}/control/${service}${path}`, {
    ...(body && { method: 'PUT', body: JSON.stringify(body) }),
    headers: { 'content-type': 'application/json' },
  });
  if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
  return response.json();
};

/** Runs a job as its schedule would, with the server's clock that many minutes ahead. */
export async function runLater(world, job, minutes) {
  world.travelTo(Date.now() + minutes * 60_000);
  await job.run(world.ctx, undefined, new AbortController().signal);
  world.travelTo();
}
