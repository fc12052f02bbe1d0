/** Pin holes and the waist, as fractions of the plate's end radius. */
const HOLE_RATIO = 0.33;
const WAIST_RATIO = 0.4;
/** Where an end's circle meets the waist, measured from the plate's long axis. */
const SHOULDER_ANGLE = (55 * Math.PI) / 180;

/** Returns an outer plate with two pin holes as SVG path data, for the even-odd fill rule. */
export function createPlatePath(x: number, width: number, height: number): string {
  const radius = height / 2;
  const leftPinX = x + radius;
  const rightPinX = x + width - radius;
  const middleX = x + width / 2;
  const shoulderX = radius * Math.cos(SHOULDER_ANGLE);
  const topY = radius * (1 - Math.sin(SHOULDER_ANGLE));
  const bottomY = height - topY;
  return [
    `M${leftPinX + shoulderX} ${topY}`,
    `Q${middleX} ${radius * (1 - WAIST_RATIO)} ${rightPinX - shoulderX} ${topY}`,
    `A${radius} ${radius} 0 1 1 ${rightPinX - shoulderX} ${bottomY}`,
    `Q${middleX} ${radius * (1 + WAIST_RATIO)} ${leftPinX + shoulderX} ${bottomY}`,
    `A${radius} ${radius} 0 1 1 ${leftPinX + shoulderX} ${topY}Z`,
    createCirclePath(leftPinX, radius, radius * HOLE_RATIO),
    createCirclePath(rightPinX, radius, radius * HOLE_RATIO),
  ].join('');
}

/** Returns a whole number of outer plates that fill `width`, and the inner plates between them. */
export function createChainPaths(width: number, height: number) {
  const gap = height * 0.14;
  const plateCount = Math.max(1, Math.round(width / (height * 2.4)));
  const pitch = (width + gap) / plateCount;
  const offsets = Array.from({ length: plateCount }, (_, index) => index * pitch);
  const overlap = height * 0.2;
  const innerWidth = gap + 2 * overlap;
  return {
    outerPlates: offsets.map((x) => createPlatePath(x, pitch - gap, height)).join(''),
    innerPlates: offsets
      .slice(1)
      .map((x) => `M${x + overlap} ${height * 0.22}h${-innerWidth}v${height * 0.56}h${innerWidth}Z`)
      .join(''),
  };
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
