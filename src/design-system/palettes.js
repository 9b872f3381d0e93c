export const palettes = {
  light: {
    ground: '#F5F6FA',
    card: '#FFFFFF',
    text: '#1D1D41',
    muted: '#5C5F70',
    line: '#E1E3EA',
    key: '#EEF0F5',
    primary: '#B8480F',
    onPrimary: '#FFFFFF',
    good: '#1E7A3C',
    bad: '#C62828',
    warning: '#8A5A00',
    side0: '#B8480F',
    side1: '#2456B3',
    side2: '#0B7470',
    side3: '#7A3FB0',
  },
  dark: {
    ground: '#121212',
    card: '#1E1E1E',
    text: '#FFFFFF',
    muted: '#B0B0B0',
    line: '#363636',
    key: '#2C2C2C',
    primary: '#F58A4F',
    onPrimary: '#121212',
    good: '#6FD08C',
    bad: '#FF8A80',
    warning: '#F2C14E',
    side0: '#F58A4F',
    side1: '#8AB4FF',
    side2: '#5AD1C9',
    side3: '#CDA4F5',
  },
};

// A tone is the name of a colour in both palettes.
export const TONES = Object.keys(palettes.light);

export const sideTone = (sideIndex) => `side${sideIndex}`;

export const pointsTone = (points) => ['bad', 'muted', 'good'][Math.sign(points) + 1];
