const picture = (width: number, height: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * 3}" height="${height * 3}">${body}</svg>`;

const gradient = (id: string, ...colors: string[]): string =>
  `<linearGradient id="${id}" x2="0" y2="1">${colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('')}</linearGradient>`;

const repeat = (times: number, draw: (index: number) => string): string =>
  Array.from({ length: times }, (_, index) => draw(index)).join('');

/** From 0 to 1. Looks random, and is the same every time. */
const scatter = (seed: number): number => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

const pine = (x: number, ground: number, height: number): string =>
  repeat(4, (tier) => {
    const top = ground - height * (1 - tier * 0.2);
    const reach = height * (0.1 + tier * 0.045);
    return `<path d="M${x} ${top}l${reach} ${height * 0.4}h${-2 * reach}z"/>`;
  });

const forest = (ground: number, height: number, color: string): string =>
  `<g fill="${color}">${repeat(42, (index) => pine(index * 10, ground, height * (0.6 + 0.5 * scatter(index + height))))}</g>`;

const lake = picture(
  400,
  300,
  `${gradient('sky', '#6F9FD8', '#F3C6C0', '#FFE3B0')}${gradient('water', '#FFE3B033', '#24507ACC')}
  <g id="shore">
    <rect width="400" height="180" fill="url(#sky)"/>
    <circle cx="262" cy="96" r="46" fill="#FFF6DC" opacity="0.3"/><circle cx="262" cy="96" r="22" fill="#FFF6DC"/>
    <path d="M0 120L48 82L78 100L138 42L196 104L222 92L262 122L330 66L400 116V180H0Z" fill="#8B8FBF"/>
    <path d="M138 42L166 72L150 66L142 78L130 65L110 69ZM330 66L354 83L338 81L329 89L322 80L310 83Z" fill="#FFF4F0"/>
    <path d="M138 42L146 100L176 180H262V122L222 92L196 104Z" fill="#FFE3B0" opacity="0.18"/>
    <path d="M0 132Q60 108 130 142T270 146T400 126V180H0Z" fill="#56709A"/>
    ${forest(180, 28, '#27465A')}
  </g>
  <use href="#shore" transform="matrix(1 0 0 -1 0 360)"/>
  <rect y="180" width="400" height="120" fill="url(#water)"/>
  <g stroke="#FFF" stroke-linecap="round" opacity="0.35">
    ${repeat(26, (index) => `<path d="M${scatter(index + 1) * 380} ${186 + index * 4.2}h${12 + index}"/>`)}
  </g>
  <path d="M0 300V258Q60 256 128 300Z" fill="#142B38"/>
  <g fill="#142B38">${pine(20, 268, 130)}${pine(58, 278, 88)}</g>`,
);

const cabin = picture(
  400,
  300,
  `${gradient('dusk', '#16224D', '#5B4B8A', '#F0A07C')}
  <rect width="400" height="230" fill="url(#dusk)"/>
  <g fill="#FFF">${repeat(50, (index) => `<circle cx="${scatter(index + 1) * 400}" cy="${scatter(index + 90) * 110}" r="${0.4 + scatter(index + 7) * 0.7}"/>`)}</g>
  <path d="M300 34a18 18 0 1 0 16 27a15 15 0 0 1-16-27z" fill="#FFF3D0"/>
  <path d="M0 170L70 124L140 166L230 112L320 164L400 134V230H0Z" fill="#463F78"/>
  ${forest(230, 66, '#1F2B4D')}
  <path d="M0 226Q200 210 400 226V300H0Z" fill="#1B3440"/>
  <path d="M190 240H212L250 300H168Z" fill="#FFD27A" opacity="0.2"/>
  <path d="M228 146h13v36h-13z" fill="#2A2233"/>
  <path d="M235 140q-10-12 2-22t2-24" fill="none" stroke="#FFF" stroke-width="6" stroke-linecap="round" opacity="0.18"/>
  <path d="M146 240V192L200 146L254 192V240Z" fill="#A63D32"/>
  <g stroke="#7C2B25">${repeat(6, (index) => `<path d="M146 ${194 + index * 8}H254"/>`)}</g>
  <path d="M136 198L200 143L264 198" fill="none" stroke="#F4E9DC" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  <g fill="#FFD27A" stroke="#F4E9DC" stroke-width="2">
    <path d="M190 204h21v36h-21zM157 204h21v19h-21zM223 204h21v19h-21z"/><circle cx="200" cy="178" r="8"/>
    <path d="M167.5 204v19M233.5 204v19"/>
  </g>
  <g fill="#0E1C2B">${pine(36, 300, 190)}${pine(92, 280, 110)}${pine(356, 300, 170)}</g>`,
);

const loaf = picture(
  400,
  300,
  `<radialGradient id="crust" cx="0.42" cy="0.38"><stop stop-color="#E0A458"/><stop offset="0.7" stop-color="#B86F2E"/><stop offset="1" stop-color="#8A4A1E"/></radialGradient>
  <rect width="400" height="300" fill="#F3EEE4"/>
  <g fill="#5B8DB8" opacity="0.25">${repeat(10, (index) => `<rect x="${index * 44}" width="20" height="300"/><rect y="${index * 44}" width="400" height="20"/>`)}</g>
  <g transform="rotate(-12 200 150)">
    <rect x="48" y="56" width="312" height="204" rx="26" opacity="0.16"/>
    <rect x="44" y="48" width="312" height="204" rx="26" fill="#6B4630"/>
    <g stroke="#7D553B" stroke-width="2" fill="none">${repeat(8, (index) => `<path d="M56 ${70 + index * 23}q80 -8 150 0t138 0"/>`)}</g>
    <ellipse cx="206" cy="159" rx="124" ry="76" opacity="0.28"/>
    <ellipse cx="200" cy="150" rx="122" ry="74" fill="url(#crust)"/>
    ${repeat(4, (index) => `<path d="M${122 + index * 44} 192q-6-52 26-84q8 52-26 84z" fill="#F7E2B8" stroke="#7C4019" stroke-width="2" stroke-linejoin="round"/>`)}
    <g fill="#FFF" opacity="0.55">${repeat(220, (index) => `<circle cx="${70 + scatter(index + 1) * 260}" cy="${72 + scatter(index + 300) * 156}" r="${scatter(index + 9)}"/>`)}</g>
  </g>`,
);

const cat = picture(
  300,
  360,
  `<rect width="300" height="360" fill="#D7E7DD"/>
  <path d="M170 0H300V230L230 262H96Z" fill="#FFF8DC" opacity="0.55"/>
  <rect y="286" width="300" height="74" fill="#B98558"/>
  <rect x="44" y="284" width="212" height="26" rx="4" fill="#27496D"/><rect x="56" y="289" width="200" height="16" fill="#FBF5E6"/>
  <rect x="58" y="260" width="186" height="24" rx="4" fill="#A63D32"/><rect x="58" y="265" width="174" height="14" fill="#FBF5E6"/>
  <path d="M196 248q62-4 58 42t-30 42" fill="none" stroke="#D9822F" stroke-width="17" stroke-linecap="round"/>
  <path d="M92 260Q76 196 116 146H184Q224 196 208 260Z" fill="#E8963F"/>
  <path d="M126 160H174Q178 214 150 236Q122 214 126 160Z" fill="#FFF3E0"/>
  <g fill="#FFF3E0"><rect x="116" y="244" width="30" height="17" rx="8"/><rect x="154" y="244" width="30" height="17" rx="8"/></g>
  <path d="M98 108L100 52L140 80H160L200 52L202 108Z" fill="#E8963F"/>
  <path d="M107 92L108 67L127 81ZM193 92L192 67L173 81Z" fill="#F6B7A8"/>
  <ellipse cx="150" cy="124" rx="58" ry="48" fill="#E8963F"/><ellipse cx="150" cy="148" rx="28" ry="21" fill="#FFF3E0"/>
  <g fill="none" stroke-linecap="round">
    <path d="M150 80v18M136 82l3 13M164 82l-3 13M94 204l16 4M91 224l17 2M206 204l-16 4M209 224l-17 2" stroke="#C26D22" stroke-width="5"/>
    <path d="M116 120q10 9 21 0M163 120q11 9 21 0M150 140q0 12-11 10M150 140q0 12 11 10" stroke="#4A2C17" stroke-width="2.5"/>
    <path d="M122 142l-42-6M122 149l-40 6M178 142l42-6M178 149l40 6" stroke="#FFF" stroke-width="1.5"/>
  </g>
  <path d="M143 133h14l-7 8z" fill="#D9706A"/>`,
);

export const samplePhotos = { lake, cabin, loaf, cat };
