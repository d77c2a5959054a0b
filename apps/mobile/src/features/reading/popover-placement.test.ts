import fc from 'fast-check';
import { placePopover } from './popover-placement';

const AREA = { x: 16, y: 100, width: 358, height: 600 };
const at = (x: number, y: number) => ({ x, y, width: 26, height: 44 });

test('it opens above when there is room for all of it, and else on the roomier side', () => {
  expect(placePopover(at(100, 110), AREA).side).toBe('below');
  expect(placePopover(at(100, 370), AREA).side).toBe('above');
  expect(placePopover(at(100, 300), { ...AREA, height: 300 }).side).toBe('above');
});

test('at its tallest it is inside the area, off the tapped line and pointing at the character', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const side = fc.integer({ min: 200, max: 1200 });
  fc.assert(
    fc.property(side, side, share, share, (width, height, across, down) => {
      const [x, y] = [Math.round(across * (width - 26)), Math.round(down * (height - 44))];
      const { box, pointsAt } = placePopover(at(AREA.x + x, AREA.y + y), { ...AREA, width, height });
      const top = 'top' in box ? box.top : height - box.bottom - box.maxHeight;
      const bottom = top + box.maxHeight;
      expect(Math.min(box.left, top, width - box.left - box.width, height - bottom)).toBeGreaterThanOrEqual(0);
      expect(bottom <= y || top >= y + 44).toBe(true);
      expect(box.left + pointsAt).toBe(x + 13);
    }),
    { seed: 1 },
  );
});
