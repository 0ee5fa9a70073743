import {
  followableLinkIn,
  pastedCampSpot,
  problemOf,
  type ProblemCode,
  type Spot,
} from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { fetchShortLinkSpot } from "../api/shortLinksApi";

export type PastedSpot = ReturnType<typeof usePastedSpot>;

/** The state of a field that takes coordinates or a map link, and finds the spot in them. */
export function usePastedSpot(onFound: (spot: Spot) => void) {
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<ProblemCode>();
  const [isUnresolved, setIsUnresolved] = useState(false);
  const following = useMutation({ mutationFn: fetchShortLinkSpot });

  function replaceText(typed: string) {
    setText(typed);
    setIsUnresolved(typed.trim() !== "");
    setProblem(undefined);
    // After a reset, a late response for the old text calls nothing.
    following.reset();
  }

  function accept(spot: Spot) {
    setIsUnresolved(false);
    onFound(spot);
  }

  function find(typed: string) {
    replaceText(typed);
    const found = pastedCampSpot(typed);
    if (found.spot) return accept(found.spot);

    const link = followableLinkIn(typed);
    if (!link) return setProblem(found.problem);
    following.mutate(link, {
      onSuccess: accept,
      onError: (error) => setProblem(problemOf(error)),
    });
  }

  /** The pin follows keystrokes too, but half-typed text gets no error and starts no request. */
  function type(typed: string) {
    const isPasted = typed !== "" && Math.abs(typed.length - text.length) !== 1;
    if (isPasted || pastedCampSpot(typed).spot) find(typed);
    else replaceText(typed);
  }

  return {
    text,
    problem,
    /** True while the field holds text that has given no spot. */
    isUnresolved,
    isFollowingLink: following.isPending,
    type,
    submit: () => find(text),
    clear: () => replaceText(""),
  };
}
