import { auditScenes } from "./helpers/auditScenes";
import { LIGHT_DISPLAY } from "./helpers/openPhone";

auditScenes(LIGHT_DISPLAY);
