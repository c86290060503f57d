import { columnEdges, fixedColumns } from './columnEdges';

const EM = 15;

test('a narrow table is stretched to the room', () => {
  expect(columnEdges([2, 2], EM, 350)).toEqual([0, 175, 350]);
});

test('prose gives way to make a table fit, and figures keep their width', () => {
  expect(columnEdges([3, 20], EM, 350)).toEqual([0, 62, 350]);
});

test('a table of many figures runs past the room rather than squeeze them', () => {
  expect(columnEdges(Array(10).fill(3), EM, 350).at(-1)).toBe(620);
});

test('a first column that stays in view leaves half the room to the rest', () => {
  const edges = columnEdges([20, ...Array(10).fill(3)], EM, 280);
  expect([edges[1], fixedColumns(edges, 280)]).toEqual([140, 1]);
});

test('a column of ranks keeps the names beside it in view', () => {
  expect(fixedColumns(columnEdges([1, 7, ...Array(10).fill(3)], EM, 280), 280)).toBe(2);
});
