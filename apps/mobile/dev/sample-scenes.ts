// Drawings that the preview's camera shows and photographs.

function drawTurbine(x: number, y: number, scale: number, rotorAngle: number): string {
  const blades = [0, 120, 240].map(
    (angle) => `<path d="M-3 0C-14-30-8-70-1-170 4-90 6-40 3 0Z" transform="rotate(${rotorAngle + angle})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-5-330H5L11-50H-11Z" fill="url(#tower)"/>
    <path d="M-13-52H13V0H-13ZM-26-56H26V-50H-26Z" fill="#E9B516"/>
    <path d="M-25-56V-67H25V-56M-12-56V-67M12-56V-67M17-50V0" fill="none" stroke="#C8950C" stroke-width="1.5"/>
    <path d="M-13-9H13V2H-13Z" fill="#3B4230"/><ellipse cy="3" rx="24" ry="3" fill="#fff" opacity=".6"/>
    <g transform="translate(0 -334)" fill="#F7F9FB">
      <rect x="-6" y="-9" width="34" height="17" rx="5" fill="#CBD4DD"/>${blades.join('')}<circle r="8"/>
    </g></g>`;
}

function drawBolt(x: number, y: number, isLoose: boolean): string {
  const rust = '<ellipse cx="8" cy="40" rx="92" ry="62" fill="#8A4516" opacity=".85" filter="url(#stain)"/>';
  return `<g transform="translate(${x} ${y})">${isLoose ? rust : ''}
    <ellipse cx="16" cy="26" rx="78" ry="36" opacity=".45" filter="url(#blur)"/>
    <ellipse cy="14" rx="72" ry="32" fill="#A9B0B6"/>
    <path d="M-58-46V8L-29 30H29L58 8V-46Z" fill="url(#steel)"/>
    <path d="M-29-24V30M29-24V30" stroke="#4C545B" stroke-width="2"/>
    <path d="M-58-46-29-68H29L58-46 29-24H-29Z" fill="${isLoose ? '#A67850' : '#C9CED3'}"/>
    <path d="M-28-122V-48A28 12 0 0 0 28-48V-122Z" fill="url(#steel)"/>
    <path d="M0-112V-46" stroke="#30363B" stroke-width="56" stroke-dasharray="2 6" opacity=".6"/>
    <ellipse cy="-122" rx="28" ry="12" fill="#D9DDE1"/>
    <path d="M${isLoose ? -22 : 4}-24V29M4 32V72" stroke="#D8291C" stroke-width="6" stroke-linecap="round"/></g>`;
}

const WIND_FARM = `<rect width="600" height="800" fill="url(#sky)"/>
  <rect width="600" height="540" filter="url(#clouds)"/>
  <rect y="540" width="600" height="260" fill="url(#sea)"/>
  <rect y="540" width="600" height="260" filter="url(#waves)" opacity=".5"/>
  ${drawTurbine(540, 546, 0.22, 70)}${drawTurbine(60, 548, 0.3, 10)}${drawTurbine(160, 566, 0.55, 95)}
  ${drawTurbine(370, 720, 1.35, 40)}`;

const TOWER_FLANGE = `<rect width="600" height="800" fill="#20262C"/>
  <rect width="600" height="460" fill="url(#tower)"/>
  <path d="M0 190Q300 90 600 190" fill="none" stroke="#98A2AB" stroke-width="7"/>
  <path d="M0 600Q300 520 600 600V760Q300 680 0 760Z" fill="url(#steel)"/>
  <path d="M0 690Q300 610 600 690" fill="none" stroke="#20262C" stroke-width="4"/>
  <path d="M0 420Q300 320 600 420V620Q300 540 0 620Z" fill="#7C858D"/>
  ${drawBolt(95, 480, false)}${drawBolt(505, 480, false)}${drawBolt(300, 460, true)}`;

const SPANNER_PATH =
  'M-20-150C-82-180-80-250-34-282L-28-218 0-202 28-218 34-282C80-250 82-180 20-150L17 180A54 54 0 1 1-17 180Z' +
  'M0 200A31 31 0 1 0 .1 200Z';

const DROPPED_SPANNER = `<rect width="600" height="800" fill="#16303F"/>
  <g transform="rotate(-9 300 400)">
    <rect x="-100" y="-100" width="800" height="1000" fill="url(#grating)"/>
    <rect x="-100" y="80" width="800" height="64" opacity=".6" filter="url(#blur)"/>
    <rect x="-100" y="-100" width="800" height="215" fill="#E9B516"/>
    <rect x="-100" y="92" width="800" height="23" fill="#B98A0A"/>
  </g>
  <g transform="translate(300 460) rotate(32)" fill-rule="evenodd">
    <path d="${SPANNER_PATH}" transform="translate(14 8)" opacity=".8" filter="url(#blur)"/>
    <path d="${SPANNER_PATH}" fill="url(#tower)" stroke="#59626A" stroke-width="2"/>
    <rect x="-8" y="-120" width="16" height="190" rx="8" fill="#A3ADB6"/>
    <rect x="-19" y="100" width="38" height="44" fill="#D8291C"/>
  </g>`;

const DEFINITIONS = `<defs>
  <linearGradient id="sky" x2="0" y2=".7"><stop stop-color="#3F7DC0"/><stop offset="1" stop-color="#C6DAEA"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#4A7896"/><stop offset="1" stop-color="#12384D"/></linearGradient>
  <linearGradient id="tower">
    <stop stop-color="#BFC8D0"/><stop offset=".35" stop-color="#F4F6F8"/><stop offset="1" stop-color="#99A4AF"/>
  </linearGradient>
  <linearGradient id="steel">
    <stop stop-color="#5E676F"/><stop offset=".35" stop-color="#B9C0C6"/><stop offset="1" stop-color="#434B52"/>
  </linearGradient>
  <pattern id="grating" width="36" height="72" patternUnits="userSpaceOnUse">
    <path d="M0 4H36M10 0V72" stroke="#4F5B64" stroke-width="6"/><path d="M4 0V72" stroke="#828E97" stroke-width="7"/>
  </pattern>
  <filter id="blur" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="8"/></filter>
  <filter id="stain" x="-30%" y="-30%" width="160%" height="160%">
    <feTurbulence type="fractalNoise" baseFrequency=".06" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="50"/>
  </filter>
  <filter id="clouds" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency=".003 .011" numOctaves="4"/>
    <feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 1.8 -.85"/>
  </filter>
  <filter id="waves" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency=".02 .18" numOctaves="3"/>
    <feColorMatrix values="0 0 0 0 .8 0 0 0 0 .9 0 0 0 0 1 0 0 0 2.4 -1.15"/>
  </filter>
</defs>`;

/** SVG images of 1,200 by 1,600 pixels, as data URLs. */
export const SAMPLE_SCENE_URLS = [DROPPED_SPANNER, TOWER_FLANGE, WIND_FARM].map((scene) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 600 800">${DEFINITIONS}${scene}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
});
