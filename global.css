@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source './src/{components,screens,styles}/**/*.{ts,tsx}';
@source not './src/**/*.test.{ts,tsx}';

/* Sizes are in pixels and line heights have no unit, because 1rem is 14 on phones and 16 on the web. */
@theme static {
    --spacing: 4px;

    --radius-field: 8px;
    --radius-card: 10px;
    --radius-pill: 999px;

    --font-weight-medium: 500;
    --font-weight-semibold: 600;
    --font-weight-bold: 700;

    --text-label: 13px;
    --text-label--line-height: 1.4;
    --text-caption: 14px;
    --text-caption--line-height: 1.45;
    --text-body: 16px;
    --text-body--line-height: 1.5;
    --text-title: 17px;
    --text-title--line-height: 1.5;
    --text-heading: 20px;
    --text-heading--line-height: 1.35;
    --text-headword: 28px;
    --text-headword--line-height: 1.3;
    /* A single-line input takes no line height. */
    --text-input: 17px;

    --color-canvas: #ffffff;
    --color-surface: #f5f8fa;
    --color-field: #f9f9f9;
    --color-line: #e0e0e0;
    --color-field-line: #8f8f8f;
    --color-ink: #11181c;
    --color-ink-soft: #333333;
    --color-ink-quiet: #727272;
    --color-brand: #1572cc;
    --color-brand-fill: #1572cc;
    --color-on-fill: #ffffff;
    --color-danger: #d92d2d;
    --color-star: #c88009;
    --color-noun: #1469f4;
    --color-verb: #0b825b;
    --color-adjective: #9e6606;
    --color-adverb: #814ef5;
}

/* Phones understand only a plain :root here. */
@media (prefers-color-scheme: dark) {
    :root {
        --color-canvas: #151718;
        --color-surface: #1e2426;
        --color-field: #252b2d;
        --color-line: #2d3438;
        --color-field-line: #6b7479;
        --color-ink: #ecedee;
        --color-ink-soft: #c0c8cc;
        --color-ink-quiet: #8a9297;
        --color-brand: #3294f0;
        --color-danger: #e46b6b;
        --color-star: #f5a623;
        --color-noun: #4f8ff7;
        --color-verb: #10b981;
        --color-adjective: #f59e0b;
        --color-adverb: #a079f8;
    }
}

/* The rest is for browsers. */
html {
    color-scheme: light dark;
    background-color: var(--color-canvas);
}

#root {
    max-width: 480px;
    margin: 0 auto;
}

/* The box's border shows its focus. */
input {
    outline: none;
}
