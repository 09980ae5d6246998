import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildNetworkTree } from './network-tree.ts';

function createNode(name, role, parentAddress = null) {
  return { unitAddress: name, name, role, parentAddress, linkQuality: 100, responded: true };
}

/** Parents may be missing, absent from the scan, the node itself, or part of a cycle. */
const arbitraryNodes = fc
  .array(fc.option(fc.nat(30)), { maxLength: 25 })
  .map((parentIndexes) =>
    parentIndexes.map((parentIndex, index) =>
      createNode(String(index), index === 0 ? 'coordinator' : 'router', parentIndex?.toString()),
    ),
  );

test('lists the coordinator, then each branch with its end devices first, then the orphans', () => {
  const tree = buildNetworkTree([
    createNode('Attic', 'router'),
    createNode('Door', 'end-device', 'Plug'),
    createNode('Plug', 'router', 'Gateway'),
    createNode('Valve', 'end-device', 'Gateway'),
    createNode('Gateway', 'coordinator'),
  ]);

  expect(tree.map(({ name, depth }) => `${depth} ${name}`)).toEqual([
    '0 Gateway',
    '1 Valve',
    '1 Plug',
    '2 Door',
    '0 Attic',
  ]);
});

test('lists every node exactly once', () => {
  fc.assert(
    fc.property(arbitraryNodes, (nodes) => {
      const listNames = (list) => list.map(({ name }) => name).sort();
      expect(listNames(buildNetworkTree(nodes))).toEqual(listNames(nodes));
    }),
  );
});

test('draws only reported links, each from a parent that is listed earlier', () => {
  fc.assert(
    fc.property(arbitraryNodes, (nodes) => {
      const tree = buildNetworkTree(nodes);
      for (const node of tree.filter(({ parent }) => parent)) {
        expect(node.parent.unitAddress).toBe(node.parentAddress);
        expect(tree.indexOf(node.parent)).toBeLessThan(tree.indexOf(node));
      }
    }),
  );
});
