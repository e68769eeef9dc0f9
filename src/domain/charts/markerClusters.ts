export interface MarkerCluster<TItem> {
  /** The position of the cluster's first item. */
  x: number;
  items: TItem[];
}

/** Groups markers that are closer than minDistance, so that their touch targets never overlap. */
export function clusterMarkers<TItem>(
  items: readonly TItem[],
  getX: (item: TItem) => number,
  minDistance: number,
): MarkerCluster<TItem>[] {
  const clusters: MarkerCluster<TItem>[] = [];
  for (const item of [...items].sort((first, second) => getX(first) - getX(second))) {
    const cluster = clusters.at(-1);
    if (cluster && getX(item) - cluster.x < minDistance) cluster.items.push(item);
    else clusters.push({ x: getX(item), items: [item] });
  }
  return clusters;
}
