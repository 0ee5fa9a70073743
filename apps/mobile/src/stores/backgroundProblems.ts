import type { ProblemCode } from "@mashta/domain";
import { createStore } from "zustand";

/** The last failure of work that no screen waits for. The app shows each one as a toast. */
export const backgroundProblems = createStore<{ problem?: ProblemCode }>(() => ({}));

export function reportBackgroundProblem(problem: ProblemCode) {
  backgroundProblems.setState({ problem });
}
