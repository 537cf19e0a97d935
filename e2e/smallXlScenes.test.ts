import { auditScenes } from "./helpers/auditScenes";
import { SMALL_XL_DISPLAY } from "./helpers/openPhone";

auditScenes(SMALL_XL_DISPLAY);
