import type { ReactElement } from "react";

import type { Site } from "@/src/domain/company";
import type { Tag, TagSource } from "@/src/domain/tag";

import { useTagEditor } from "../useTagEditor";
import { EditTagForm } from "./EditTagForm";
import { MarkFailedForm } from "./MarkFailedForm";
import { type MovedTag, MoveTagPicker } from "./MoveTagPicker";

/** `tag` is the tag as it was when the form opened. */
export type TagFormRequest = { kind: "edit" | "fail"; tag: Tag } | { kind: "move"; tag: MovedTag };

interface TagChangeFormProps {
  request: TagFormRequest;
  site: Site;
  source: TagSource;
  onChanged?: () => void;
  onClose: () => void;
}

/** Mount it outside the tag's panel: a rotation can swap the sheet for the side panel, and input has to survive that. */
export const TagChangeForm = ({
  request,
  site,
  source,
  onChanged,
  onClose,
}: TagChangeFormProps): ReactElement => {
  const editor = useTagEditor(source, onChanged);
  switch (request.kind) {
    case "edit":
      return <EditTagForm tag={request.tag} site={site} editor={editor} onClose={onClose} />;
    case "move":
      return <MoveTagPicker tag={request.tag} site={site} editor={editor} onClose={onClose} />;
    case "fail":
      return <MarkFailedForm tag={request.tag} source={source} onChanged={onChanged} onClose={onClose} />;
  }
};
