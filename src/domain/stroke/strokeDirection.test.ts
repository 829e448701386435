import cnchar from 'cnchar';
import order from 'cnchar-order';

import { characters, getCharacter } from '../../data/catalog';
import { describeStrokeDirection } from './strokeDirection';

cnchar.use(order);

/** By cnchar-order's code. Several codes cover more than one stroke name or form. */
const DESCRIPTIONS_BY_CODE = {
  a: ['left to right, then zigzag down'], // 横折折撇
  b: ['top to bottom, then right', 'down to the left, then right'], // 竖弯, 竖折
  c: ['left to right, then down'], // 横折
  d: ['a dot, down to the left', 'a dot, down to the right'], // 点
  e: ['left to right, then down to the left', 'left to right, with a hook'], // 横撇, 横钩
  f: ['top to bottom'], // 竖
  g: ['top to bottom, with a hook'], // 竖钩
  h: ['top to bottom, then up to the right'], // 竖提
  i: ['up to the right'], // 提
  j: ['left to right'], // 横
  k: ['a dot, down to the right', 'down to the right'], // 点, 长点
  l: ['down to the right', 'left to right'], // 捺, 平捺
  m: ['down to the left, then down to the right'], // 撇点
  n: ['down to the left, then right', 'down to the left, then up to the right'], // 撇折
  // 横斜钩, 横折弯钩
  o: [
    'left to right, then down to the right, with a hook',
    'right, down, then down to the right, with a hook',
    'right, down, then right, with a hook',
  ],
  p: ['right, down, then up to the right'], // 横折提
  r: ['left to right, then down, with a hook'], // 横折钩
  s: ['down to the left', 'a dot, down to the left'], // 撇, 撇 as a dot
  t: ['top to bottom, with a hook'], // 弯钩
  u: ['top to bottom, then right, with a hook'], // 竖弯钩
  v: ['right, down, then right'], // 横折弯
  w: ['left to right, then zigzag down, with a hook'], // 横折折折钩, 横撇弯钩
  x: ['down, right, then down', 'down, right, then down to the left'], // 竖折折, 竖折撇
  y: ['down to the right, with a hook', 'down to the right, then right, with a hook'], // 斜钩, 卧钩
  z: ['down, right, then down, with a hook'], // 竖折折钩
};

it('agrees with the stroke names of cnchar-order, except where the artwork differs', () => {
  const disagreements = characters.flatMap(({ id, medians }) => {
    const [codes] = cnchar.stroke(id, 'order');
    return medians.flatMap((median, strokeIndex) => {
      const description = describeStrokeDirection(median);
      const agrees = DESCRIPTIONS_BY_CODE[codes[strokeIndex]].includes(description);
      return agrees ? [] : [`${id} ${strokeIndex}: ${description}`];
    });
  });

  expect(disagreements.sort()).toEqual([
    '七 1: top to bottom, then right', // Drawn without a hook.
    '牙 1: top to bottom, then right', // A 撇折 that is drawn upright.
    '草 2: down to the left', // A 竖 that is drawn as a sweep.
    '谢 7: up to the right', // A 横 that is drawn rising.
  ]);
});

it.each([
  ['口', 0, 'top to bottom'],
  ['月', 0, 'down to the left'],
  ['人', 1, 'down to the right'],
  ['起', 6, 'down to the right'],
  ['这', 6, 'left to right'],
  ['六', 0, 'a dot, down to the right'],
  ['不', 3, 'down to the right'],
  ['心', 0, 'a dot, down to the left'],
  ['火', 0, 'a dot, down to the right'],
  ['山', 1, 'top to bottom, then right'],
  ['写', 1, 'left to right, with a hook'],
  ['子', 0, 'left to right, then down to the left'],
  ['我', 4, 'down to the right, with a hook'],
  ['九', 1, 'right, down, then right, with a hook'],
])('describes %s strokeIndex %i as "%s"', (charId, strokeIndex, expectedDescription) => {
  expect(describeStrokeDirection(getCharacter(charId).medians[strokeIndex])).toBe(
    expectedDescription,
  );
});

it('ignores the entry flick of a vertical', () => {
  // prettier-ignore
  const median = [[450, 800], [510, 760], [500, 400]];
  expect(describeStrokeDirection(median)).toBe('top to bottom');
});
