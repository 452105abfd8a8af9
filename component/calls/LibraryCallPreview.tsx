import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "@/component/Button";
import { CallPreview } from "@/component/calls/CallPreview";
import type { TypedCall } from "@/component/calls/use-typed-call";
import type { CardSearch } from "@/src/hooks/use-card-search";
import { useEditGuard } from "@/src/hooks/use-edit-guard";
import { showErrorToast, showToast } from "@/src/stores/toast.store";

type LibraryCallPreviewProps = {
  typedCall: TypedCall;
  isCompact: boolean;
  search: CardSearch;
};

/** The call in the library's search field, with a button that creates or opens its card. */
export function LibraryCallPreview(props: LibraryCallPreviewProps): ReactElement {
  const { search, ...previewProps } = props;
  const { call, existingCardId, findOrCreateCard } = props.typedCall;
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const openCard = (cardId: string): void => navigation.navigate("Editor", { cardId });
  const creation = useMutation({
    mutationFn: findOrCreateCard,
    onError: showErrorToast,
    onSuccess: (cardId) => {
      search.setQuery("");
      search.setFilter("all");
      showToast({
        message: `Created “${call.name}”`,
        action: { label: "Open", onPress: () => openCard(cardId) },
      });
    },
  });

  const action =
    existingCardId === undefined ? (
      <Button
        label="Create"
        isBusy={creation.isPending}
        onPress={() => guardEdit(creation.mutate)}
      />
    ) : (
      <Button label="Open" variant="secondary" onPress={() => openCard(existingCardId)} />
    );
  return <CallPreview {...previewProps} onChangeText={search.setQuery} action={action} />;
}
