import { range } from 'es-toolkit';

import {
  calculateExchangeGain,
  copyPath,
  createPath,
  exchangeEdges,
  getDistanceAt,
  getEdgeNodes,
  type DistanceMatrix,
  type Path,
} from './path';

/** A count instead of a timeout, so that every device finds the same path. */
const ITERATION_COUNT = 2_000;
const MAX_SEGMENT_LENGTH = 50;

/** The parameters of the Park-Miller random number generator. */
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

/** Returns an integer from `min` to `max`, both inclusive. */
type RandomGenerator = (min: number, max: number) => number;

interface Graph {
  distances: DistanceMatrix;
  /** For each node, every other node, nearest first. */
  neighborsByNode: number[][];
}

/**
 * Returns a short order of at least 4 nodes that keeps the first and the last node fixed.
 * Iterated local search: repeatedly perturbs a path and shortens it again with 2-opt.
 */
export function findShortPath(distances: DistanceMatrix): number[] {
  const graph = createGraph(distances);
  const getRandomInteger = createRandomGenerator();
  let bestPath = createNearestNeighborPath(graph);
  applyTwoOpt(graph, bestPath, bestPath.nodes);

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const path = copyPath(bestPath);
    const changedNodes = swapRandomSegments(graph, path, getRandomInteger);
    applyTwoOpt(graph, path, changedNodes);
    if (path.distance <= bestPath.distance) bestPath = path;
  }
  return bestPath.nodes;
}

function createGraph(distances: DistanceMatrix): Graph {
  const neighborsByNode = distances.map((row, node) =>
    range(row.length)
      .filter((neighbor) => neighbor !== node)
      .sort((first, second) => (row[first] as number) - (row[second] as number) || first - second),
  );
  return { distances, neighborsByNode };
}

function createRandomGenerator(): RandomGenerator {
  let state = 1;
  return (min, max) => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return min + (state % (max - min + 1));
  };
}

function createNearestNeighborPath({ distances, neighborsByNode }: Graph): Path {
  const lastNode = distances.length - 1;
  const visitedNodes = new Set<number>();
  let node: number | undefined = 0;
  while (node !== undefined) {
    visitedNodes.add(node);
    node = neighborsByNode[node]?.find((next) => next !== lastNode && !visitedNodes.has(next));
  }
  return createPath(distances, [...visitedNodes, lastNode]);
}

/** Swaps two adjacent segments, which one 2-opt move cannot undo. Returns the nodes at the cuts. */
function swapRandomSegments(
  { distances }: Graph,
  path: Path,
  getRandomInteger: RandomGenerator,
): number[] {
  const lastEdge = path.nodes.length - 2;
  const middleEdge = getRandomInteger(1, lastEdge - 1);
  const startEdge = getRandomInteger(Math.max(middleEdge - MAX_SEGMENT_LENGTH, 0), middleEdge - 1);
  const endEdge = getRandomInteger(
    middleEdge + 1,
    Math.min(middleEdge + MAX_SEGMENT_LENGTH, lastEdge),
  );
  const cutNodes = [startEdge, middleEdge, endEdge].flatMap((edge) => getEdgeNodes(path, edge));
  // Reversing each segment and then both together swaps them.
  exchangeEdges(distances, path, startEdge, middleEdge);
  exchangeEdges(distances, path, middleEdge, endEdge);
  exchangeEdges(distances, path, startEdge, endEdge);
  return cutNodes;
}

/** Applies shortening 2-opt moves at `startNodes`, and at every node whose edge a move changes. */
function applyTwoOpt(graph: Graph, path: Path, startNodes: number[]): void {
  const pendingNodes = new Set(startNodes);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const edges =
      findShorteningExchange(graph, path, node, 0) ?? findShorteningExchange(graph, path, node, -1);
    if (!edges) continue;
    exchangeEdges(graph.distances, path, ...edges);
    for (const edge of edges)
      getEdgeNodes(path, edge).forEach((edgeNode) => pendingNodes.add(edgeNode));
  }
}

/** `edgeOffset` selects the edge after `node` (0) or the edge before it (-1). */
function findShorteningExchange(
  { distances, neighborsByNode }: Graph,
  path: Path,
  node: number,
  edgeOffset: 0 | -1,
): [firstEdge: number, secondEdge: number] | null {
  const lastEdge = path.nodes.length - 2;
  const nodeIndex = path.indexByNode[node] as number;
  const edge = nodeIndex + edgeOffset;
  if (edge < 0 || edge > lastEdge) return null;

  const edgeDistance = getDistanceAt(distances, path, edge, edge + 1);
  for (const neighbor of neighborsByNode[node] as number[]) {
    const neighborIndex = path.indexByNode[neighbor] as number;
    // Every shortening move gives one of its four nodes a nearer neighbor, and is found from there.
    if (getDistanceAt(distances, path, nodeIndex, neighborIndex) >= edgeDistance) break;
    const neighborEdge = neighborIndex + edgeOffset;
    if (neighborEdge < 0 || neighborEdge > lastEdge) continue;
    if (calculateExchangeGain(distances, path, edge, neighborEdge) > 0) return [edge, neighborEdge];
  }
  return null;
}
