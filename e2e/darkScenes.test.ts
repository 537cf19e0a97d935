import { auditScenes } from "./helpers/auditScenes";
import { DARK_DISPLAY } from "./helpers/openPhone";

auditScenes(DARK_DISPLAY);
