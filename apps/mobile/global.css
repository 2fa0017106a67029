@import 'tailwindcss';
@import 'uniwind';

@config '../../packages/ui/src/theme/tailwind.config.cjs';

/* Outside this folder, so Tailwind would silently leave its classes out. */
@source '../../packages/ui/src';

/* Words in the code that it takes for classes. Each brings properties that every element pays for. */
@source not inline('{filter,ring,transform,transition}');
