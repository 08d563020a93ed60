import { configureGlobal } from 'fast-check'

// Every run tries the same cases, unless another seed is asked for.
configureGlobal({ seed: Number(process.env.SEED ?? 20270107) })
