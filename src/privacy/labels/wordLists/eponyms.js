/** Surnames that denote a condition or a method even when they stand alone. */
export const EPONYMS = `
addison alzheimer apgar barr barre barrett bartter basedow boerhaave bohr boston brugada budd charcot cheyne
chiari churg conn copenhagen creutzfeldt crohn cushing davenport dieulafoy doppler down dressler duchenne
eaton eisenmenger ellison epstein fallot fanconi fencl fick figge foley fontan fournier gamble ganz gitelman
glasgow goodpasture graves guedel guillain haldane hartmann hashimoto hasselbach hasselbalch hodgkin
horowitz huntington kawasaki korsakoff kussmaul lambert liddle lyme mallory marfan mendelson ogilvie
parkinson pickwick pugh raynaud reye ringer sheehan siggaard sjøgren stokes strauss swan takotsubo
trendelenburg valsalva venturi wegener weiss wernicke whipple willebrand winters wolff zollinger
`;

/** Common surnames that are eponyms only before one of EPONYM_NOUNS or EPONYMS. */
export const COMMON_SURNAME_EPONYMS = `
allen andersen becker bell gilbert gordon hansen henderson henry hudson jakob johnson stewart todd turner
wells wilson
`;

/** Nouns that follow an eponym, as in "Wilson disease". */
export const EPONYM_NOUNS = `
acid analyse analysis approach criteria disease equation formel formula kriterier law ligning likning lov
mask maske method metode metoden model modell modellen palsy parese score sid skår sykdom syndrom syndrome
test tilnærming tilnærmingen versus vs
`;
