import { ACTION_STATUSES } from "@handrail/core/actions.js";
import { countOf } from "@handrail/core/text.js";
import ActionRow from "../../components/Action/ActionRow.js";
import Chip from "../../components/Input/Chip.js";
import FilterChip from "../../components/Input/FilterChip.js";
import Segments from "../../components/Input/Segments.js";
import SiteFilter from "../../components/Input/SiteFilter.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import AppText from "../../components/ui/AppText.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Inline from "../../components/ui/Inline.js";
import ListScreen from "../../components/ui/ListScreen.js";
import { useActionList } from "../../hooks/useActions.js";
import { optionsOf } from "../../utils/options.js";

const SCOPES = optionsOf({ mine: "Mine", all: "All" });
const STATUS_OPTIONS = optionsOf({ outstanding: "To do", ...ACTION_STATUSES });
const DEFAULT_FILTERS = { scope: "mine", status: "outstanding", overdue: false, siteId: null };

/** Its route's params are its filters, so that the dashboard's counts can open it. */
export default function ActionsScreen({ navigation, route }) {
  const filters = { ...DEFAULT_FILTERS, ...route.params };
  const { scope, overdue } = filters;
  const { query, count } = useActionList(filters);
  const bind = (name) => ({
    value: filters[name],
    onChange: (value) => navigation.setParams({ [name]: value }),
  });

  return (
    <ListScreen
      query={query}
      header={
        <>
          <Segments options={SCOPES} {...bind("scope")} />
          <Inline wrap>
            <FilterChip
              title="Status"
              anyLabel="Any status"
              options={STATUS_OPTIONS}
              {...bind("status")}
            />
            <Chip
              role="checkbox"
              aria-checked={overdue}
              label="Overdue"
              aria-label="Overdue only"
              icon={overdue ? "checkbox" : "square-outline"}
              isActive={overdue}
              onPress={() => navigation.setParams({ overdue: !overdue })}
            />
            <SiteFilter {...bind("siteId")} />
          </Inline>
          {scope === "all" && <OfflineNote text="Your own actions still work, under Mine." />}
          {count > 0 && <AppText variant="heading">{countOf(count, "action")}</AppText>}
        </>
      }
      renderItem={(action) => <ActionRow action={action} />}
      empty={
        <EmptyState
          icon="flag-outline"
          title="No actions here"
          text={
            scope === "mine"
              ? "Actions that you raise or are given appear here."
              : "None match these filters."
          }
        />
      }
      footer={
        <Button label="New action" icon="add" onPress={() => navigation.navigate("ActionEditor")} />
      }
    />
  );
}
