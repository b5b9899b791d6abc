import { useState } from "react";
import SiteList from "../../components/Admin/SiteList.js";
import UserList from "../../components/Admin/UserList.js";
import Segments from "../../components/Input/Segments.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import { optionsOf } from "../../utils/options.js";

const TABS = optionsOf({ users: "Users", sites: "Sites" });

export default function UsersAndSitesScreen() {
  const [tab, setTab] = useState("users");
  const header = (
    <>
      <Segments options={TABS} value={tab} onChange={setTab} />
      <OfflineNote />
    </>
  );
  return tab === "users" ? <UserList header={header} /> : <SiteList header={header} />;
}
