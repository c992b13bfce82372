async function restartInstances(instances) {
  await Promise.all(instances.map((instance) => instance.kill()));
  await Promise.all(instances.map((instance) => instance.start()));
}

function terminateConnections(instances) {
  return Promise.all(instances.map((instance) => instance.terminateDatabaseConnections()));
}

/** Returns the functions that inject one fault each. The counts are fixed; `random` decides the order and targets. */
export function planFaults(instances, proxy, random) {
  const faults = [
    ...Array(6).fill(() => restartInstances([random.pickItem(instances)])),
    ...Array(2).fill(() => restartInstances(instances)),
    ...Array(12).fill(() => terminateConnections([random.pickItem(instances)])),
    ...Array(4).fill(() => terminateConnections(instances)),
    ...Array(6).fill(proxy.dropConnections),
  ];
  return faults
    .map((injectFault) => ({ injectFault, sortKey: random.getNumber(0, 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ injectFault }) => injectFault);
}
