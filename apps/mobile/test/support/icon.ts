// Replaces each Lucide icon with one host component. Icons are decorative, and slow to render.
export default 'Icon';
