@import 'tailwindcss';
@import 'uniwind';

@config '../../packages/ui/src/theme/tailwind.config.cjs';

/* Outside this folder, so Tailwind would silently leave its classes out. */
@source '../../packages/ui/src';
