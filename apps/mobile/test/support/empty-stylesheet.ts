// Metro compiles the Tailwind stylesheet; jest renders without it.
export {};
