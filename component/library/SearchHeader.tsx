import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Header } from "@/component/Header";
import { useWindowLayout } from "@/src/hooks/use-window-layout";

type SearchHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  searchField: ReactNode;
  /** Buttons after the search field. */
  searchActions?: ReactNode;
};

/** A header with a search row, which joins the title row where height is scarce or width is ample. */
export function SearchHeader(props: SearchHeaderProps): ReactElement {
  const { actions, searchField, searchActions, ...headerProps } = props;
  const { isShort, isWide, isLargeFont } = useWindowLayout();
  if (isShort || isWide) {
    const minWidthClass = isLargeFont ? "min-w-[248px]" : "min-w-[216px]";
    const rowActions = (
      <>
        {/* Not `flex-1`: Yoga adds a share of the free width to the minimum, at the title's cost. */}
        <View className={`w-1/3 max-w-sm ${minWidthClass}`}>{searchField}</View>
        {actions}
        {searchActions}
      </>
    );
    return <Header {...headerProps} actions={rowActions} />;
  }
  return (
    <Header {...headerProps} actions={actions}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">{searchField}</View>
        {searchActions}
      </View>
    </Header>
  );
}
