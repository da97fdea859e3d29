export interface Portrait {
  style: keyof typeof hairstyles;
  hair: string;
  skin: string;
  top: string;
  wall: string;
}

const curls = Array.from({ length: 11 }, (_, index) => {
  const angle = Math.PI * (0.82 + index * 0.136);
  return `<circle cx="${50 + 21 * Math.cos(angle)}" cy="${42 + 21 * Math.sin(angle)}" r="9.5"/>`;
}).join('');

const earrings = `<g fill="none" stroke="#F59E0B" stroke-width="1.3">
  <circle cx="32" cy="55" r="3"/><circle cx="68" cy="55" r="3"/></g>`;

/** Shapes in the hair's colour: `behind` the head, and in `front` of the face. */
const hairstyles = {
  curls: {
    behind: `<circle cx="50" cy="42" r="23"/>${curls}`,
    front: `<path d="M32 44Q30 24 50 24T68 44Q65 38 61 34Q55 36 50 32Q45 36 39 34Q35 38 32 44Z"/>${earrings}`,
  },
  long: {
    behind: '<path d="M28 44Q27 19 50 19T72 44Q73 62 77 80H23Q27 62 28 44Z"/>',
    front: `<path d="M31 48Q29 23 50 23T69 48Q65 36 54 30Q46 41 31 48Z"/>${earrings}`,
  },
  bun: {
    behind: '<circle cx="50" cy="18" r="9"/><ellipse cx="50" cy="41" rx="20" ry="19"/>',
    front: '<path d="M32 46Q30 24 50 24T68 46Q57 41 47 31Q42 41 32 46Z"/>',
  },
  beard: {
    behind: '',
    front: `<path d="M32 46Q28 28 38 24Q46 15 62 20Q73 25 68 46Q66 38 63 33Q50 37 38 33Q34 38 32 46Z"/>
      <path fill-rule="evenodd" d="M33 47Q32 72 50 72T67 47Q65 55 60 55Q50 51 40 55Q35 55 33 47Z
        M43 57Q50 55 57 57Q56 63.5 50 63.5T43 57Z"/>`,
  },
  glasses: {
    behind: '',
    front: `<path d="M32 46Q26 20 50 20T68 46Q66 40 64 34Q52 40 36 37Q34 41 32 46Z"/>
      <g fill="none" stroke="#1C1F26" stroke-width="1.3"><circle cx="42.5" cy="47" r="5.5"/>
        <circle cx="57.5" cy="47" r="5.5"/><path d="M48 46.5Q50 45 52 46.5"/></g>`,
  },
};

export function drawPortrait({ style, hair, skin, top, wall }: Portrait): string {
  const { behind, front } = hairstyles[style];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="6 4 88 88" width="512" height="512">
    <rect width="100" height="100" fill="${wall}"/>
    <g fill="${hair}">${behind}</g>
    <path d="M16 100Q16 74 43 73H57Q84 74 84 100Z" fill="${top}"/>
    <path d="M43 60H57V74Q50 83 43 74Z" fill="${skin}"/>
    <path d="M43 62H57V68Q50 73 43 68Z" opacity="0.12"/>
    <g fill="${skin}">
      <circle cx="32.5" cy="49" r="3.5"/><circle cx="67.5" cy="49" r="3.5"/>
      <rect x="33" y="26" width="34" height="42" rx="17"/>
    </g>
    <g fill="#F43F5E" opacity="0.18"><circle cx="39" cy="54" r="3.5"/><circle cx="61" cy="54" r="3.5"/></g>
    <g fill="${hair}">${front}</g>
    <g fill="#1F1720"><circle cx="42.5" cy="47" r="1.8"/><circle cx="57.5" cy="47" r="1.8"/></g>
    <path d="M48.5 52Q50 53.5 51.5 52" fill="none" stroke="#000" opacity="0.25" stroke-linecap="round"/>
    <path d="M45 57.5H55Q54 62 50 62T45 57.5Z" fill="#FFF"/>
  </svg>`;
}
