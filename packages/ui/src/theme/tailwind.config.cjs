const colors = require('./colours.json');

const type = (size, lineHeight) => [`${size}px`, `${lineHeight}px`];

module.exports = {
  theme: {
    extend: {
      colors,
      fontFamily: { brand: 'Inter', 'brand-stack': 'Inter, system-ui, sans-serif' },
      fontSize: {
        display: type(44, 52),
        title: type(30, 36),
        dialog: type(21, 27),
        heading: type(17, 22),
        body: type(15, 21),
        label: type(13.5, 18),
        caption: type(12.5, 17),
        overline: type(11, 15),
      },
      borderRadius: { tile: '14px', input: '18px', card: '24px', hero: '28px' },
      maxWidth: { page: '680px', dialog: '400px' },
    },
  },
};
