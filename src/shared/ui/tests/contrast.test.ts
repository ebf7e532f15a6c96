import palette from '../palette.json';
import { TONES } from '../theme';

type Scheme = keyof typeof palette;

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Blends `layers`, bottom first. Each is a token such as `card` or `primary/10`. */
function blendLayers(scheme: Scheme, layers: string[]): number[] {
  let color = [0, 0, 0];
  for (const layer of layers) {
    const [token, percent = '100'] = layer.split('/');
    const alpha = Number(percent) / 100;
    const channels =
      palette[scheme][token as keyof typeof palette.light].split(' ');
    color = color.map(
      (below, index) => Number(channels[index]) * alpha + below * (1 - alpha),
    );
  }
  return color;
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: number[]): number {
  return LUMINANCE_WEIGHTS.reduce((total, weight, index) => {
    const channel = Number(color[index]) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return total + weight * linear;
  }, 0);
}

function getContrast(scheme: Scheme, text: string, layers: string[]): number {
  const luminances = [[text], layers].map(stack =>
    getLuminance(blendLayers(scheme, stack)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const { inverse, ...textTones } = TONES;

describe.each(['light', 'dark'] as const)('in the %s palette', scheme => {
  describe.each(['background', 'card'])('on %s', surface => {
    test.each(Object.values(textTones))(
      '$token text is readable',
      ({ token }) => {
        expect(getContrast(scheme, token, [surface])).toBeGreaterThanOrEqual(
          MIN_CONTRAST,
        );
      },
    );

    test.each(Object.values(textTones))(
      '$token text is readable on $tint',
      ({ token, tint }) => {
        const layers = [surface, tint.replace('bg-', '')];

        expect(getContrast(scheme, token, layers)).toBeGreaterThanOrEqual(
          MIN_CONTRAST,
        );
      },
    );

    test.each(Object.values(textTones))(
      "a notice's message is readable on $tint",
      ({ tint }) => {
        const layers = [surface, tint.replace('bg-', '')];

        expect(
          getContrast(scheme, 'muted-foreground', layers),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      },
    );
  });

  test("a filled button's label is readable", () => {
    expect(
      getContrast(scheme, inverse.token, ['action']),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
