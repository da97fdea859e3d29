// Metro compiles the style sheet; under Jest, screens render without it.
export {};
