/** Symmetric distances by node. They are integers, so comparing two sums has no rounding error. */
export type DistanceMatrix = readonly (readonly number[])[];

/** An order of all nodes with fixed ends. Edge `i` joins the nodes at indexes `i` and `i + 1`. */
export interface Path {
  nodes: number[];
  /** The inverse of `nodes`. */
  indexByNode: number[];
  distance: number;
}

export function createPath(distances: DistanceMatrix, nodes: number[]): Path {
  const path = { nodes, indexByNode: nodes.map((_, node) => nodes.indexOf(node)), distance: 0 };
  for (let edge = 0; edge < nodes.length - 1; edge += 1) {
    path.distance += getDistanceAt(distances, path, edge, edge + 1);
  }
  return path;
}

export function copyPath({ nodes, indexByNode, distance }: Path): Path {
  return { nodes: nodes.slice(), indexByNode: indexByNode.slice(), distance };
}

/** Returns the distance between the nodes at two indexes of the path. */
export function getDistanceAt(
  distances: DistanceMatrix,
  { nodes }: Path,
  fromIndex: number,
  toIndex: number,
): number {
  return distances[nodes[fromIndex] as number]?.[nodes[toIndex] as number] as number;
}

/** Returns by how much `exchangeEdges` would shorten `path`. */
export function calculateExchangeGain(
  distances: DistanceMatrix,
  path: Path,
  firstEdge: number,
  secondEdge: number,
): number {
  if (firstEdge === secondEdge) return 0;
  return (
    getDistanceAt(distances, path, firstEdge, firstEdge + 1) +
    getDistanceAt(distances, path, secondEdge, secondEdge + 1) -
    getDistanceAt(distances, path, firstEdge, secondEdge) -
    getDistanceAt(distances, path, firstEdge + 1, secondEdge + 1)
  );
}

/** Applies a 2-opt move to `path`: reverses the nodes between the two edges. */
export function exchangeEdges(
  distances: DistanceMatrix,
  path: Path,
  firstEdge: number,
  secondEdge: number,
): void {
  const { nodes, indexByNode } = path;
  path.distance -= calculateExchangeGain(distances, path, firstEdge, secondEdge);
  let lowIndex = Math.min(firstEdge, secondEdge) + 1;
  let highIndex = Math.max(firstEdge, secondEdge);
  while (lowIndex < highIndex) {
    const lowNode = nodes[lowIndex] as number;
    const highNode = nodes[highIndex] as number;
    nodes[lowIndex] = highNode;
    nodes[highIndex] = lowNode;
    indexByNode[highNode] = lowIndex;
    indexByNode[lowNode] = highIndex;
    lowIndex += 1;
    highIndex -= 1;
  }
}

export function getEdgeNodes({ nodes }: Path, edge: number): number[] {
  return nodes.slice(edge, edge + 2);
}
