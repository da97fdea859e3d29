@config '../../tailwind.config.js';

@tailwind base;
@tailwind utilities;
