import fc from "fast-check";

// A fixed seed makes every property test reproducible.
fc.configureGlobal({ seed: 20270314 });
