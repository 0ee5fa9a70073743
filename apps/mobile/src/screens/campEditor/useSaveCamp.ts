import { mayHaveLanded, problemOf, type Camp, type ParsedCampForm } from "@mashta/domain";
import { useMutation } from "@tanstack/react-query";
import { useCampActions } from "../../hooks/useOwnCamps";
import { formToSave } from "../../stores/typedCampForm";
import type { EditorForm } from "./useCampForm";
import type { EditedCamp } from "./useEditedCamp";
import type { UnsavedWork } from "./useUnsavedWork";

export type Saving = ReturnType<typeof useSaveCamp>;

export function useSaveCamp(edited: EditedCamp, work: UnsavedWork, form: EditorForm) {
  const { campId, revision, isDeleted } = edited;
  const actions = useCampActions();

  const mutation = useMutation({
    async mutationFn(madeFrom: number) {
      const sentEarlier = work.sentRevision;
      // Recorded first, since the app may be killed before the response arrives.
      work.setSentRevision(madeFrom);
      try {
        const typed = formToSave(form.getValues());
        return await actions.save({ campId, revision: madeFrom, form: typed });
      } catch (error) {
        if (!mayHaveLanded(error)) work.setSentRevision(sentEarlier);
        throw error;
      }
    },
    onSuccess: work.drop,
  });

  /** Adds half-typed tags to their lists. Otherwise a lost response would show them twice. */
  function addTypedTags({ facilities, features }: ParsedCampForm) {
    form.setValue("facilities", facilities);
    form.setValue("features", features);
    form.setValue("nextFacility", "");
    form.setValue("nextFeature", "");
  }

  // The camp has a newer revision than the failed save named, so the outcome is known now.
  const isErrorOutdated = mutation.isError && mutation.variables !== revision;

  return {
    isPending: mutation.isPending,
    isErrorOutdated,
    error: isErrorOutdated ? null : mutation.error,
    isCampGone: isDeleted || problemOf(mutation.error) === "campGone",
    start(parsed: ParsedCampForm, onSuccess: (saved: Camp) => void) {
      addTypedTags(parsed);
      mutation.mutate(revision, { onSuccess });
    },
  };
}
