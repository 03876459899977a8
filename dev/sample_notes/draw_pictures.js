// Usage: node dev/sample_notes/draw_pictures.js. Writes pictures.json, because phones have no
// canvas on which to draw the pictures at run time.
import fs from 'node:fs';
import sharp from 'sharp';

const WIDTH = 720;
const HEIGHT = 540;

function drawLatencyChart(title, color, getLatency) {
  const points = Array.from({length: 61}, (_, index) => {
    const noise = Math.sin(index * 1.7) * Math.cos(index * 0.6);
    const latency = getLatency(index / 60) * (1 + 0.09 * noise) + 0.05 * noise;
    return `${90 + index * 9.8},${420 - latency * 64}`;
  }).join(' ');
  const gridLines = [0, 2, 4].map(
    seconds => `
      <path d="M90 ${420 - seconds * 64}H678" stroke="#39445a" stroke-width="2"/>
      <text x="36" y="${428 - seconds * 64}" font-size="24" fill="#9aa6bd">${seconds} s</text>`,
  );
  return `
    <rect y="-30" width="100%" height="100%" fill="#1d2533"/>
    <text x="36" y="64" font-size="30" fill="#e9edf5">${title}</text>
    ${gridLines.join('')}
    <polygon points="90,420 ${points} 678,420" fill="${color}" opacity="0.2"/>
    <polyline points="${points}" fill="none" stroke="${color}" stroke-width="5"/>`;
}

const getStepValue = (position, edge) =>
  1 / (1 + Math.exp((edge - position) * 45));

const DRAWINGS = {
  latencySpike: drawLatencyChart(
    'Checkout p95',
    '#ff8a5c',
    position => 0.4 + 3.8 * getStepValue(position, 0.45),
  ),
  latencyRecovery: drawLatencyChart(
    'After rollback',
    '#5fd3a0',
    position => 4.2 - 3.8 * getStepValue(position, 0.35),
  ),
  whiteboard: `
    <rect y="-30" width="100%" height="100%" fill="#f3f1ea"/>
    <g fill="none" stroke-width="6" stroke-linecap="round">
      <path d="M120 50Q116 240 121 410Q380 415 640 408" stroke="#30343b"/>
      <path d="M170 80Q330 260 590 360" stroke="#2563b8"/>
      <path d="M170 365Q400 280 570 85" stroke="#c8442f"/>
      <path d="M122 318H600" stroke="#2c8a57" stroke-dasharray="14 16"/>
    </g>
    <circle cx="386" cy="253" r="11" fill="#30343b"/>
    <g font-size="34" font-style="italic" fill="#30343b">
      <text x="70" y="80">P</text><text x="620" y="455">Q</text>
      <text x="585" y="85" fill="#c8442f">S</text>
      <text x="605" y="380" fill="#2563b8">D</text>
      <text x="530" y="298" fill="#2c8a57">ceiling</text>
    </g>`,
};

const pictures = {};
for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 -30 ${WIDTH} ${HEIGHT}" font-family="sans-serif">${drawing}</svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .jpeg({quality: 72, mozjpeg: true})
    .toBuffer();
  pictures[name] = {
    width: WIDTH,
    height: HEIGHT,
    base64: jpeg.toString('base64'),
  };
}
fs.writeFileSync(
  new URL('pictures.json', import.meta.url),
  `${JSON.stringify(pictures, null, 2)}\n`,
);
