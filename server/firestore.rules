rules_version = '2';

// Closed by default: a collection or an operation that is not named here belongs to the server alone.
// Each writable document has an exact list of fields, so a client can never add a role, a paid flag or a place.
service cloud.firestore {
  match /databases/{database}/documents {
    function at(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isTrainer(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isOneOf(uids) {
      return request.auth != null && request.auth.uid in uids;
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isWhole(value, low, high) {
      return value is int
        && value >= low
        && value <= high;
    }

    function isCp(value) {
      return isWhole(value, 10, 9999);
    }

    function isLevel(value) {
      return value >= 1
        && value <= 50
        && value * 2 == math.floor(value * 2);
    }

    function isDistinctList(value) {
      return value.toSet().size() == value.size();
    }

    // ---- Who sees a trainer

    function hasBlockedCaller(uid) {
      return request.auth != null && exists(at('blocks', uid + '_' + request.auth.uid));
    }

    function isVisible(uid) {
      return get(at('profiles', uid)).data.isPublic
        && !hasBlockedCaller(uid);
    }

    function tradesWithCaller(uid) {
      let me = request.auth.uid;
      return exists(at('partners', me < uid ? me + '_' + uid : uid + '_' + me))
        && !hasBlockedCaller(uid);
    }

    // ---- Catalog

    match /cities/{id} {
      allow get: if true;
    }

    match /species/{id} {
      allow get: if true;
    }

    match /moves/{id} {
      allow get: if true;
    }

    // ---- Profiles and their names

    function namesOf(profile) {
      return profile.formerNames.concat([profile.trainerName.lower()]);
    }

    function isProfile(data, uid) {
      return hasExactly(data, ['trainerName', 'cityId', 'trainerLevel', 'isPublic', 'formerNames', 'createdAt'])
        && data.trainerName.matches('[A-Za-z0-9_-]{3,20}')
        && getAfter(at('names', 'n_' + data.trainerName.lower())).data.ownerId == uid
        && data.cityId is int
        && string(data.cityId) in get(at('cities', string(data.cityId % 1000))).data
        && (data.trainerLevel == null || isWhole(data.trainerLevel, 1, 50))
        && data.isPublic is bool
        && data.formerNames.size() <= 3
        && isDistinctList(namesOf(data));
    }

    // A rename gives up at most one name, the one it replaces or the oldest kept, and must release it.
    function releasesDroppedName(before, after) {
      let dropped = namesOf(before).removeAll(namesOf(after));
      return dropped.size() == 0 || (dropped.size() == 1 && !existsAfter(at('names', 'n_' + dropped[0])));
    }

    match /profiles/{uid} {
      allow get: if isTrainer(uid) || isVisible(uid);
      allow create: if isTrainer(uid)
        && isProfile(request.resource.data, uid)
        && request.resource.data.formerNames == []
        && request.resource.data.createdAt == request.time
        && !exists(at('deletions', uid));
      allow update: if isTrainer(uid)
        && isProfile(request.resource.data, uid)
        && request.resource.data.formerNames.hasOnly(namesOf(resource.data))
        && releasesDroppedName(resource.data, request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
    }

    match /names/{key} {
      function callerAfter() {
        return getAfter(at('profiles', request.auth.uid)).data;
      }

      allow get: if isTrainer(resource.data.ownerId) || isVisible(resource.data.ownerId);
      allow create: if isTrainer(request.resource.data.ownerId)
        && hasExactly(request.resource.data, ['ownerId'])
        && key == 'n_' + callerAfter().trainerName.lower();
      allow delete: if isTrainer(resource.data.ownerId)
        && !(key[2:key.size()] in namesOf(callerAfter()));
    }

    // ---- Storage and wishlist

    // Deleting an account removes the profile first, which ends every write below.
    function isOwnEdit(data) {
      return isTrainer(data.ownerId)
        && data.updatedAt == request.time
        && isWhole(data.editedAt, 0, request.time.toMillis() + 5000);
    }

    // The last edit wins, by when it was made.
    function replacesOlderEdit() {
      return isTrainer(resource.data.ownerId)
        && request.resource.data.editedAt >= resource.data.editedAt;
    }

    function isTombstone(data) {
      return data.deleted == true
        && hasExactly(data, ['ownerId', 'deleted', 'editedAt', 'updatedAt', 'expiresAt'])
        && data.expiresAt >= request.time + duration.value(30, 'd')
        && data.expiresAt <= request.time + duration.value(30 + 2, 'd')
        && exists(at('profiles', data.ownerId));
    }

    function isListItem(data, ownFields) {
      let owner = get(at('profiles', data.ownerId)).data;
      return data.deleted == false
        && hasExactly(data, ownFields.concat(['ownerId', 'deleted', 'speciesId', 'cityId', 'ownerPublic', 'createdAt', 'editedAt', 'updatedAt']))
        && data.speciesId is int
        && data.cityId == owner.cityId
        && data.ownerPublic == owner.isPublic
        && isWhole(data.createdAt, 0, request.time.toMillis() + 5000);
    }

    function speciesOf(data) {
      return get(at('species', string(data.speciesId))).data;
    }

    function isEntry(data) {
      let species = speciesOf(data);
      return isListItem(data, ['cp', 'level', 'shiny', 'fastMoveId', 'chargedMoveIds', 'traits', 'gender', 'catchYear', 'note', 'tradeable', 'importKey', 'lockedInNegotiationId'])
        && isCp(data.cp)
        && isLevel(data.level)
        && data.shiny is bool
        && (data.fastMoveId == null || data.fastMoveId in species.fastMoveIds)
        && isDistinctList(data.chargedMoveIds)
        && data.chargedMoveIds.size() <= 2
        && data.chargedMoveIds.hasOnly(species.chargedMoveIds)
        && isDistinctList(data.traits)
        && data.traits.hasOnly(['shadow', 'purified', 'lucky', 'traded', 'costume', 'background', 'dynamax', 'gigantamax'])
        && !data.traits.hasAll(['shadow', 'purified'])
        && data.gender in [null, 'male', 'female']
        && (data.catchYear == null || isWhole(data.catchYear, 2016, 2099))
        && data.note is string
        && data.note.size() <= 140
        && data.tradeable is bool
        && (data.tradeable == false || species.tradable)
        && (data.tradeable == false || !data.traits.hasAny(['shadow', 'lucky', 'traded']))
        && (data.importKey == null || (data.importKey is string && data.importKey.size() <= 40))
        && data.lockedInNegotiationId == null;
    }

    function isWish(data) {
      let species = speciesOf(data);
      return isListItem(data, ['minCp', 'minLevel', 'shinyRequired', 'wantedMoveIds'])
        && (data.minCp == null || isCp(data.minCp))
        && (data.minLevel == null || isLevel(data.minLevel))
        && data.shinyRequired is bool
        && isDistinctList(data.wantedMoveIds)
        && data.wantedMoveIds.hasOnly(species.fastMoveIds.concat(species.chargedMoveIds))
        && data.wantedMoveIds.removeAll(species.chargedMoveIds).size() <= 1
        && data.wantedMoveIds.removeAll(species.fastMoveIds).size() <= 2;
    }

    function isItemId(id) {
      return id.matches('[A-Za-z0-9-]{1,40}');
    }

    // A device reads an item to learn why its edit was refused, and must be able to find that there is none.
    match /entries/{id} {
      allow get: if request.auth != null && resource == null;
      allow read: if isTrainer(resource.data.ownerId);
      allow read: if resource.data.tradeable == true
        && (isVisible(resource.data.ownerId) || tradesWithCaller(resource.data.ownerId));
      allow create: if isItemId(id)
        && isOwnEdit(request.resource.data)
        && (isTombstone(request.resource.data) || isEntry(request.resource.data));
      allow update: if replacesOlderEdit()
        && resource.data.get('lockedInNegotiationId', null) == null
        && !resource.data.get('tradedAway', false)
        && isOwnEdit(request.resource.data)
        && (isTombstone(request.resource.data) || isEntry(request.resource.data));
    }

    match /wishlist/{id} {
      allow get: if request.auth != null && resource == null;
      allow read: if isTrainer(resource.data.ownerId);
      allow read: if resource.data.deleted == false
        && isVisible(resource.data.ownerId);
      allow create: if isItemId(id)
        && isOwnEdit(request.resource.data)
        && (isTombstone(request.resource.data) || isWish(request.resource.data));
      allow update: if replacesOlderEdit()
        && isOwnEdit(request.resource.data)
        && (isTombstone(request.resource.data) || isWish(request.resource.data));
    }

    // A device writes this and reads it back to learn how wrong its own clock is.
    match /clocks/{uid} {
      allow get: if isTrainer(uid);
      allow create, update: if isTrainer(uid)
        && request.resource.data == {'now': request.time}
        && exists(at('profiles', uid));
    }

    // ---- Blocks: only the blocker knows of one

    match /blocks/{id} {
      allow get, delete: if isTrainer(id.split('_')[0]);
      allow list: if isTrainer(resource.data.blockerId);
      allow create: if isTrainer(request.resource.data.blockerId)
        && hasExactly(request.resource.data, ['blockerId', 'blockedId', 'createdAt'])
        && id == request.resource.data.blockerId + '_' + request.resource.data.blockedId
        && request.resource.data.blockedId != request.resource.data.blockerId
        && request.resource.data.createdAt == request.time
        && exists(at('profiles', request.resource.data.blockerId))
        && exists(at('profiles', request.resource.data.blockedId));
    }

    // ---- Shared by two trainers, and so written only by the server

    match /negotiations/{id} {
      allow read: if isOneOf(resource.data.partyIds);
    }

    match /conversations/{pair} {
      allow get: if isOneOf(pair.split('_'));
      allow list: if isOneOf(resource.data.partyIds);

      match /messages/{id} {
        allow read: if isOneOf(pair.split('_'));
      }
    }
  }
}
